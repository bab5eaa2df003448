import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import {maxPageSize, type Page} from '../../../domain/replies';
import {failureOf, Refused} from './failures';

export type ClientOptions = {
  serverUrl: string;
  token?: string;
  /** Told whether our server answered the latest request. */
  onContact?: (answered: boolean) => void;
  onSignedOut?: () => void;
};

const json = 'application/json';

const isSuccess = (response: AxiosResponse, mimeType: string) => {
  const {status, headers, data, config} = response;
  if (status === 204) {
    return config.method !== 'get';
  }
  // axios hands JSON that it cannot parse back as text.
  const isWhole = typeof data === 'object' && data !== null;
  const isOfType = String(headers['content-type']).startsWith(mimeType);
  return status < 300 && isOfType && isWhole;
};

/** Every call rejects with `Refused` or `NoAnswer`. */
export const createClient = ({
  serverUrl,
  token,
  onContact,
  onSignedOut,
}: ClientOptions) => {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: 10_000,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    validateStatus: null,
  });

  let requestCount = 0;
  let latestReported = 0;

  // A request that timed out in a dead spot says nothing once a later one is answered.
  const reportContact = (requestNumber: number, answered: boolean) => {
    if (requestNumber > latestReported) {
      latestReported = requestNumber;
      onContact?.(answered);
    }
  };

  const send = async <Body>(
    request: AxiosRequestConfig,
    mimeType = json,
  ): Promise<Body> => {
    const requestNumber = ++requestCount;
    const response = await http.request<Body>(request).catch(() => undefined);
    if (response && isSuccess(response, mimeType)) {
      reportContact(requestNumber, true);
      return response.data;
    }
    const failure = failureOf(response);
    reportContact(requestNumber, failure instanceof Refused);
    if (failure instanceof Refused && failure.status === 401) {
      onSignedOut?.();
    }
    throw failure;
  };

  const get = <Body>(url: string, params?: object) => send<Body>({url, params});

  const write =
    (method: 'post' | 'put' | 'patch') =>
    <Body = void>(url: string, data: object = {}) =>
      send<Body>({method, url, data});

  /** Every item of a list, through all its pages. */
  const getAll = async <Item>(
    url: string,
    params?: object,
  ): Promise<Item[]> => {
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
      const page: Page<Item> = await get(url, {
        ...params,
        cursor,
        limit: maxPageSize,
      });
      items.push(...page.items);
      cursor = page.next;
    } while (cursor);
    return items;
  };

  const download = async (url: string, mimeType: string, params?: object) =>
    new Uint8Array(
      await send<ArrayBuffer>(
        {url, params, responseType: 'arraybuffer'},
        mimeType,
      ),
    );

  return {
    get,
    getAll,
    download,
    post: write('post'),
    put: write('put'),
    patch: write('patch'),
  };
};

export type Client = ReturnType<typeof createClient>;
