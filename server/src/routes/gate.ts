import type {Request} from 'express';
import {may, type Permission} from '../../../domain/roles';
import {refusal} from '../refusals';
import {createAttemptLimits} from '../services/accounts/attemptLimits';
import type {VisitorContext} from '../services/accounts/passwords';
import {callerOf} from '../services/accounts/sessions';
import type {Resources, SiteContext} from '../services/context';

/** The first step of every route: who may. Each way in gives the context that services take. */
export const createGate = (resources: Resources) => {
  const limits = createAttemptLimits(resources);

  const anyone = (request: Request): VisitorContext => ({
    ...resources,
    limits,
    ip: request.ip ?? '',
  });

  const signedIn = async (
    request: Request,
    permission: Permission = 'readRecords',
  ) => {
    const token = /^Bearer (\S+)$/i.exec(
      request.get('authorization') ?? '',
    )?.[1];
    if (!token) {
      throw refusal.notSignedIn();
    }
    const {user, site} = await callerOf(resources, token);
    if (!may(user.role, permission)) {
      throw refusal.notAllowed();
    }
    return {...resources, user, site, token};
  };

  const permitted = async (
    request: Request,
    permission: Permission,
  ): Promise<SiteContext> => {
    const {user, site} = await signedIn(request, permission);
    if (!site) {
      throw refusal.noSite();
    }
    return {...resources, user, site};
  };

  return {anyone, signedIn, permitted};
};

export type Gate = ReturnType<typeof createGate>;
