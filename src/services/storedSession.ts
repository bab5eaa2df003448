import type {Device} from '../types/device';
import {clearStoredQueries} from './cache/storedQueries';
import {readStored, writeStored} from './storage';

/** Who was last signed in, and where. It outlives the sign-in; the token does not. */
export type LastUser = {serverUrl: string; userId: string};

export type Session = LastUser & {token: string};

type StoredUser = LastUser & {signedIn: boolean};

const key = 'lastUser';

/** Names the one user on one server whom an outbox and a cache belong to. */
export const ownerOf = ({serverUrl, userId}: LastUser): string =>
  `${encodeURIComponent(serverUrl)}/${userId}`;

export const writeLastUser = (
  {serverUrl, userId}: LastUser,
  signedIn: boolean,
) => writeStored(key, {serverUrl, userId, signedIn} satisfies StoredUser);

/** A token alone is no session: an iOS keychain outlives a reinstall. */
export const restoreSession = async (device: Device) => {
  const last = await readStored<StoredUser>(key);
  const token = last?.signedIn ? await device.tokenVault.read() : null;
  const session: Session | null = last && token ? {...last, token} : null;
  return {session, lastServerUrl: last?.serverUrl ?? ''};
};

export const storeSession = async (device: Device, session: Session) => {
  // If the last user cannot be read, it may have been anyone.
  const last = await readStored<StoredUser>(key).catch(() => null);
  if (!last || ownerOf(last) !== ownerOf(session)) {
    await clearStoredQueries();
    await device.files.clear();
  }
  // In this order, an interrupted write never pairs one user's outbox with another's token.
  await writeLastUser(session, false);
  await device.tokenVault.write(session.token);
  await writeLastUser(session, true);
};

/** Either of the first two steps is enough to sign out, so neither waits on the other. */
export const forgetSession = (device: Device, session: Session) =>
  Promise.allSettled([
    writeLastUser(session, false),
    device.tokenVault.clear(),
    device.notifier.clear(),
  ]);
