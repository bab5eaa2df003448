import type {
  Account,
  Credentials,
  NewPassword,
  SignedIn,
} from '../../../domain/people';
import type {Client} from './client';

export const authCalls = (client: Client) => ({
  signIn: (credentials: Credentials) =>
    client.post<SignedIn>('/auth/login', credentials),
  requestReset: (email: string) => client.post('/auth/reset', {email}),
  setPassword: (newPassword: NewPassword) =>
    client.post<SignedIn>('/auth/password', newPassword),
  signOut: () => client.post('/auth/logout'),
  account: () => client.get<Account>('/me'),
});
