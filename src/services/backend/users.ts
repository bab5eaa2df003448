import type {Invitation, User, UserChange} from '../../../domain/people';
import type {Client} from './client';

export const userCalls = (client: Client) => ({
  list: () => client.getAll<User>('/users'),
  invite: (invitation: Invitation) => client.post<User>('/users', invitation),
  inviteAgain: (id: string) => client.post<User>(`/users/${id}/invitation`),
  change: (id: string, change: UserChange) =>
    client.patch<User>(`/users/${id}`, change),
});
