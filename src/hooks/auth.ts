import type {Credentials} from '../../domain/people';
import {useSession} from '../context/SessionContext';
import {createBackend} from '../services/backend/backend';

type AtServer = {serverUrl: string};

export const useSignIn = () => {
  const {beginSession} = useSession();
  return async ({serverUrl, ...credentials}: Credentials & AtServer) =>
    beginSession(
      serverUrl,
      await createBackend({serverUrl}).auth.signIn(credentials),
    );
};
