import type {Request, Response, Router} from 'express';
import type * as z from 'zod';
import {idField} from '../../../domain/fields';
import {type PageQuery, pageQuerySchema} from '../../../domain/replies';
import {refusal} from '../refusals';
import type {NamedFile} from '../services/documents/archive';
import type {Saved} from '../services/saveOnce';
import type {Gate} from './gate';

export type Routes = (router: Router, gate: Gate) => void;

const valid = <Value>(schema: z.ZodType<Value>, input: unknown): Value => {
  const {success, data, error} = schema.safeParse(input);
  if (success) {
    return data;
  }
  const [issue] = error.issues;
  throw issue?.path.length
    ? refusal.invalid(issue.message, issue.path.join('.'))
    : refusal.invalid(
        'Send a JSON object with the fields that this route takes',
      );
};

export const bodyOf = <Value>(request: Request, schema: z.ZodType<Value>) =>
  valid(schema, request.body);

export const queryOf = <Value>(request: Request, schema: z.ZodType<Value>) =>
  valid(schema, request.query);

export const pageAskedFor = (request: Request): PageQuery =>
  queryOf(request, pageQuerySchema);

const pathId = idField();

/** A path that holds no UUID names nothing. */
export const idIn = (request: Request, name = 'id'): string => {
  const {data} = pathId.safeParse(request.params[name]);
  if (!data) {
    throw refusal.notFound('record');
  }
  return data;
};

export const sendSaved = (response: Response, saved: Saved<unknown>) => {
  response.status(saved.isRepeat ? 200 : 201).json(saved.result);
};

export const sendFile = (response: Response, {name, content}: NamedFile) => {
  response.attachment(name).send(content);
};
