import {useQuery} from '@tanstack/react-query';
import type {User} from '../../domain/people';
import {useBackend} from '../context/ConnectionContext';
import {useChange} from './useChange';

const byNameDeactivatedLast = (users: User[]) =>
  [...users].sort(
    (a, b) =>
      Number(b.active) - Number(a.active) || a.name.localeCompare(b.name),
  );

export const useUsers = () =>
  useQuery({
    queryKey: ['users'],
    queryFn: useBackend().users.list,
    select: byNameDeactivatedLast,
  });

export const useInviteUser = () =>
  useChange(useBackend().users.invite, ['users']);

export const useInviteAgain = () =>
  useChange(useBackend().users.inviteAgain, ['users']);

/** Outdates the account too, because admins can change themselves. */
export const useChangeUser = () =>
  useChange(useBackend().users.change, ['users', 'account']);
