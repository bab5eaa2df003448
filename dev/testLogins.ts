import type {Role} from '../domain/roles';

export type TestLogin = {email: string; name: string; role: Role};

export const testPassword = 'turnwell-dev';

/** All work at the sample site, but for `newAdmin`, who has yet to set one up. */
export const testLogins = {
  admin: {email: 'admin@example.com', name: 'Sample admin', role: 'admin'},
  quality: {
    email: 'quality@example.com',
    name: 'Sample quality officer',
    role: 'quality',
  },
  operator: {
    email: 'operator@example.com',
    name: 'Sample operator',
    role: 'operator',
  },
  newAdmin: {
    email: 'new-admin@example.com',
    name: 'Sample new admin',
    role: 'admin',
  },
} satisfies Record<string, TestLogin>;
