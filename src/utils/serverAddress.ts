import * as z from 'zod';

const example = 'such as turnwell.example.com';

// React Native's URL class accepts anything, so it cannot do this check.
const addressParts =
  /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w.~/-]*)?$/i;

/** A server's address as typed, in one spelling: the outbox is filed under it. Without a scheme it is https. */
export const serverAddressField = (allowsPlainHttp: boolean) =>
  z
    .string()
    .trim()
    .regex(addressParts, `Enter the server’s address, ${example}`)
    .transform(typed => {
      const [, scheme = 'https', host, port = '', path = ''] =
        addressParts.exec(typed) ?? [];
      const origin = `${scheme}://${host}`.toLowerCase();
      const usualPort = origin.startsWith('https') ? ':443' : ':80';
      return (
        origin + (port === usualPort ? '' : port) + path.replace(/\/+$/, '')
      );
    })
    .refine(
      url => allowsPlainHttp || url.startsWith('https://'),
      'The address must start with https://, so that your password travels encrypted',
    );
