import * as z from 'zod';

const required = (example: string, shape: RegExp) =>
  z
    .string(`is missing. Set it to something like ${example}`)
    .regex(shape, {error: `must look like ${example}`, abort: true});

const requiredUrl = (example: string, scheme: RegExp) =>
  required(example, scheme).refine(
    text => URL.canParse(text),
    'is not a valid URL. In a password, write # as %23, / as %2F and ? as %3F',
  );

export const databaseSettings = z.object({
  DATABASE_URL: requiredUrl(
    'postgres://user:password@localhost:5432/turnwell',
    /^postgres(ql)?:\/\//,
  ),
});

const notAPort = 'must be a port number, from 0 to 65535';

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const isProxyList = (text: string) =>
  text.split(',').every(entry => proxy.safeParse(entry.trim()).success);

export const serverSettings = databaseSettings.extend({
  SMTP_URL: requiredUrl(
    'smtps://user:password@mail.example.com',
    /^smtps?:\/\/./,
  ),
  MAIL_FROM: required('"Turnwell <turnwell@example.com>"', /.@./),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(notAPort)
    .int(notAPort)
    .min(0, notAPort)
    .max(65535, notAPort)
    .default(3000),
  // On loopback, every call comes through a proxy. Untrusted, it would make
  // all callers one address, and a stranger could use up everyone's attempts.
  TRUST_PROXY: z
    .string()
    .refine(
      isProxyList,
      'must list the proxies’ addresses or ranges, such as 10.0.0.5,10.0.1.0/24',
    )
    .default('loopback'),
});

/** Throws an error with a line for each named value that is missing or wrong. Empty counts as missing. */
export const readSettings = <Settings>(
  schema: z.ZodType<Settings>,
  values: Record<string, string | undefined>,
): Settings => {
  const given = Object.entries(values).filter(([, value]) => value?.trim());
  const {success, data, error} = schema.safeParse(Object.fromEntries(given));
  if (success) {
    return data;
  }
  const lines = error.issues.map(
    ({path, message}) => `${path.join('.')}: ${message}`,
  );
  throw new Error(lines.join('\n'));
};
