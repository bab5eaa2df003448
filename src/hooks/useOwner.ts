import {useSession} from '../context/SessionContext';
import {ownerOf} from '../services/storedSession';

/** The name under which the phone stores what is the signed-in user's own. */
export const useOwner = (): string => {
  const {session} = useSession();
  if (!session) {
    throw new Error('This screen needs a signed-in user');
  }
  return ownerOf(session);
};
