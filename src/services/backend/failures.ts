import type {AxiosResponse} from 'axios';
import {Buffer} from 'buffer';
import {type RefusalBody, refusalBodySchema} from '../../../domain/replies';

/** Nothing came back, or what came was not from a Turnwell server. A save may still have worked. */
export class NoAnswer extends Error {
  /** The status of whatever answered instead, if anything did. */
  readonly status?: number;

  constructor(status?: number) {
    super('The server did not answer. Check the connection and try again');
    this.status = status;
  }
}

/** The server's own error reply, with a message fit to show. */
export class Refused extends Error {
  readonly status: number;
  readonly code: string;
  readonly field?: string;

  constructor(status: number, {code, message, field}: RefusalBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }

  /** Whether the same request would be turned down again. */
  get isFinal(): boolean {
    return [403, 404, 409, 413, 422].includes(this.status);
  }
}

const jsonIn = (bytes: ArrayBuffer): unknown => {
  try {
    return JSON.parse(Buffer.from(bytes).toString());
  } catch {
    return null;
  }
};

/** A Wi-Fi portal's or a proxy's error page counts as no answer, whatever its status. */
export const failureOf = (response?: AxiosResponse): Refused | NoAnswer => {
  if (!response) {
    return new NoAnswer();
  }
  const {config, data, status} = response;
  const body = refusalBodySchema.safeParse(
    config.responseType === 'arraybuffer' ? jsonIn(data) : data,
  );
  return body.success ? new Refused(status, body.data) : new NoAnswer(status);
};
