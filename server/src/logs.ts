import {type DestinationStream, type Logger, pino} from 'pino';
import {pinoHttp, type StdSerializedResults} from 'pino-http';
import {causeOf} from './db/failures';

// Only listed fields are logged. Headers hold tokens, and a database error's
// other fields can hold a row's values.

const describeError = (error: unknown) => {
  const {name, message, code, stack}: Partial<NodeJS.ErrnoException> = Object(
    causeOf(error),
  );
  return {name, message, code, stack};
};

/** Writes a line of JSON for each event. */
export const createLog = (destination?: DestinationStream): Logger =>
  pino({serializers: {error: describeError}}, destination);

export const logRequests = (logger: Logger) =>
  pinoHttp({
    logger,
    serializers: {
      req: ({method, url}: StdSerializedResults['req']) => ({
        method,
        path: url.split('?')[0],
      }),
      res: ({statusCode}: StdSerializedResults['res']) => ({statusCode}),
    },
  });
