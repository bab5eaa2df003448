import * as z from 'zod';

const required = (example: string, shape: RegExp) =>
  z
    .string(`is missing. Set it to something like ${example}`)
    .regex(shape, `must look like ${example}`);

export const databaseSettings = z.object({
  DATABASE_URL: required(
    'postgres://user:password@localhost:5432/turnwell',
    /^postgres(ql)?:\/\//,
  ),
});

const notAPort = 'must be a port number, from 0 to 65535';

export const serverSettings = databaseSettings.extend({
  SMTP_URL: required('smtps://user:password@mail.example.com', /^smtps?:\/\/./),
  MAIL_FROM: required('"Turnwell <turnwell@example.com>"', /.@./),
  HOST: z
    .string()
    .min(1, 'must be an address to listen on')
    .default('127.0.0.1'),
  PORT: z.coerce.number(notAPort).int(notAPort).min(0).max(65535).default(3000),
  TRUST_PROXY: z.string().optional(),
});

/** Throws an error with a line for each named value that is missing or wrong. */
export const readSettings = <Settings>(
  schema: z.ZodType<Settings>,
  values: Record<string, string | undefined>,
): Settings => {
  const {success, data, error} = schema.safeParse(values);
  if (success) {
    return data;
  }
  const lines = error.issues.map(
    ({path, message}) => `${path.join('.')}: ${message}`,
  );
  throw new Error(lines.join('\n'));
};
