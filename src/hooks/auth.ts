import type {Credentials, NewPassword} from '../../domain/people';
import {useDevice} from '../context/DeviceContext';
import {useSession} from '../context/SessionContext';
import {findServer} from '../services/backend/findServer';
import {serverAddressField} from '../utils/serverAddress';

type AtServer = {serverUrl: string};

/** Extends the schema of a form that comes before signing in. */
export const useServerAddressShape = () => ({
  serverUrl: serverAddressField(useDevice().allowsPlainHttp),
});

export const useSignIn = () => {
  const {beginSession} = useSession();
  return async ({serverUrl, ...credentials}: Credentials & AtServer) => {
    const {auth} = await findServer(serverUrl);
    await beginSession(serverUrl, await auth.signIn(credentials));
  };
};

export const useSetPassword = () => {
  const {beginSession} = useSession();
  return async ({serverUrl, ...newPassword}: NewPassword & AtServer) => {
    const {auth} = await findServer(serverUrl);
    await beginSession(serverUrl, await auth.setPassword(newPassword));
  };
};

/** Gives the request back, for the screen that takes the code. */
export const requestResetCode = async (request: {email: string} & AtServer) => {
  const {auth} = await findServer(request.serverUrl);
  await auth.requestReset(request.email);
  return request;
};
