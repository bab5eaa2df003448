import type {Account, User} from '../../domain/people';
import {may, type Permission} from '../../domain/roles';
import type {Site} from '../../domain/site';
import {requiredContext} from './requiredContext';

export const [AccountContext, useAccount] =
  requiredContext<Account>('AccountContext');

export const useUser = (): User => useAccount().user;

export const useMay = (permission: Permission): boolean =>
  may(useUser().role, permission);

export const useSite = (): Site => {
  const {site} = useAccount();
  if (!site) {
    throw new Error('This screen needs a site');
  }
  return site;
};
