import * as z from 'zod';
import {idField, numberField} from './fields';

export const maxPageSize = 200;

/** Every list. `next` goes back as `?cursor=`, and is null on the last page. */
export type Page<Item> = {items: Item[]; next: string | null};

export const pageQuerySchema = z.object({
  cursor: idField('Pass the last page’s “next” as the cursor').optional(),
  limit: numberField({min: 1, max: maxPageSize, decimals: 0}).default(100),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

/** Every error. `field` is a path into the request, such as `lines.0.qty`. */
export const refusalBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});

export type RefusalBody = z.output<typeof refusalBodySchema>;
