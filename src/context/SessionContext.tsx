import {type PropsWithChildren, useEffect, useMemo, useState} from 'react';
import type {SignedIn} from '../../domain/people';
import {
  forgetSession,
  restoreSession,
  type Session,
  storeSession,
} from '../services/storedSession';
import {useDevice} from './DeviceContext';
import {requiredContext} from './requiredContext';

type SessionState = {
  session: Session | null;
  lastServerUrl: string;
  /** The server ended the last session, and not the user. */
  wasRevoked?: boolean;
};

type SessionControls = SessionState & {
  beginSession: (serverUrl: string, signedIn: SignedIn) => Promise<void>;
  endSession: (how?: {wasRevoked: boolean}) => Promise<void>;
};

const [SessionContext, useSession] =
  requiredContext<SessionControls>('SessionProvider');

export {useSession};

export const SessionProvider = ({children}: PropsWithChildren) => {
  const device = useDevice();
  const [state, setState] = useState<SessionState>();

  useEffect(() => {
    restoreSession(device).then(setState, () =>
      setState({session: null, lastServerUrl: ''}),
    );
  }, [device]);

  const controls = useMemo(
    (): SessionControls | undefined =>
      state && {
        ...state,
        beginSession: async (serverUrl, {token, user}) => {
          const session = {serverUrl, token, userId: user.id};
          await storeSession(device, session);
          setState({session, lastServerUrl: serverUrl});
        },
        endSession: async how => {
          if (state.session) {
            await forgetSession(device, state.session);
          }
          setState({session: null, lastServerUrl: state.lastServerUrl, ...how});
        },
      },
    [device, state],
  );

  return (
    controls && <SessionContext value={controls}>{children}</SessionContext>
  );
};
