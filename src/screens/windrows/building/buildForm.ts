import type {UseFormReturn} from 'react-hook-form';
import type * as z from 'zod';
import type {NewWindrow, newWindrowSchema} from '../../../../domain/windrows';

export type BuildForm = UseFormReturn<
  z.input<typeof newWindrowSchema>,
  unknown,
  NewWindrow
>;
