import type {User} from '../../domain/people';
import type {Role} from '../../domain/roles';
import {newSiteSchema, type Site} from '../../domain/site';
import {Refusal} from '../../server/src/refusals';
import {createAttemptLimits} from '../../server/src/services/accounts/attemptLimits';
import {
  inviteAdmin,
  inviteAgain,
  inviteUser,
} from '../../server/src/services/accounts/invitations';
import {
  setPassword,
  signIn,
} from '../../server/src/services/accounts/passwords';
import {
  type Caller,
  callerOf,
} from '../../server/src/services/accounts/sessions';
import type {Resources, SiteContext} from '../../server/src/services/context';
import {setUpSite} from '../../server/src/services/site/sites';
import {createMailbox} from '../mailbox';
import {type TestLogin, testLogins, testPassword} from '../testLogins';
import {sampleSettings} from './plan';
import {sampleId} from './sampleId';

export type Crew = {site: Site; users: Record<Role, User>};

/** `invite` gives a code. It is not needed for someone whom an interrupted run let in. */
const signInOrJoin = async (
  resources: Resources,
  {email, name}: TestLogin,
  invite: () => Promise<string>,
): Promise<Caller> => {
  const visitor = {
    ...resources,
    limits: createAttemptLimits(resources),
    ip: '',
  };
  const password = testPassword;
  const {token} = await signIn(visitor, {email, password}).catch(
    async (error: unknown) => {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      return setPassword(visitor, {code: await invite(), password, name});
    },
  );
  return callerOf(resources, token);
};

export const joinAsAdmin = (resources: Resources, login: TestLogin) =>
  signInOrJoin(resources, login, () => inviteAdmin(resources, login.email));

const joinAsColleague = async (
  asAdmin: SiteContext,
  login: TestLogin,
): Promise<User> => {
  const {email, role} = login;
  const id = sampleId('user', email);
  await inviteUser(asAdmin, {id, email, role});
  const {user} = await signInOrJoin(asAdmin, login, async () => {
    const mailbox = createMailbox();
    await inviteAgain({...asAdmin, mailer: mailbox}, id);
    return mailbox.takeCode(email);
  });
  return user;
};

/** Sets up the empty site, with a user of each role. */
export const gatherCrew = async (resources: Resources): Promise<Crew> => {
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  const settings = newSiteSchema.parse({...sampleSettings, timeZone});
  const admin = await joinAsAdmin(resources, testLogins.admin);
  const site =
    admin.site ?? (await setUpSite(resources, admin.user.id, settings));
  const asAdmin = {...resources, site, user: admin.user};
  return {
    site,
    users: {
      admin: admin.user,
      quality: await joinAsColleague(asAdmin, testLogins.quality),
      operator: await joinAsColleague(asAdmin, testLogins.operator),
    },
  };
};
