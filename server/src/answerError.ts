import type {ErrorRequestHandler} from 'express';
import type {RefusalBody} from '../../domain/replies';
import {
  foreignKeyBroken,
  isUnavailable,
  uniqueIndexBroken,
} from './db/failures';
import {Refusal, refusal} from './refusals';

export const maxBodySize = '100 KB';

const refusalsByIndex: Record<string, () => Refusal> = {
  places_name: () => refusal.nameTaken('place'),
  material_types_name: () => refusal.nameTaken('material type'),
  users_email_unique: refusal.emailTaken,
};

/** Express marks a body or a path that it cannot read with a 4xx status. */
const isUnreadable = (error: unknown): error is {status: number} =>
  typeof error === 'object' &&
  error !== null &&
  'status' in error &&
  typeof error.status === 'number' &&
  error.status < 500;

const refusalFor = (error: unknown): Refusal => {
  if (error instanceof Refusal) {
    return error;
  }
  if (isUnreadable(error)) {
    return error.status === 413
      ? refusal.tooLarge(maxBodySize)
      : refusal.invalid('The request could not be read. Send JSON in UTF-8');
  }
  const index = uniqueIndexBroken(error);
  if (index) {
    return (refusalsByIndex[index] ?? refusal.idTaken)();
  }
  // An undone build is the only row that can vanish under a request.
  if (foreignKeyBroken(error)) {
    return refusal.notFound('windrow');
  }
  return isUnavailable(error) ? refusal.databaseDown() : refusal.serverFault();
};

export const answerError: ErrorRequestHandler = (
  error: unknown,
  request,
  response,
  _next,
) => {
  const {status, code, message, field} = refusalFor(error);
  if (status >= 500) {
    request.log.error({error}, 'A request failed');
  }
  response.status(status).json({code, message, field} satisfies RefusalBody);
};
