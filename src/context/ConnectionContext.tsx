import NetInfo, {useNetInfo} from '@react-native-community/netinfo';
import {type PropsWithChildren, useEffect, useState} from 'react';
import {type Backend, createBackend} from '../services/backend/backend';
import type {Session} from '../services/storedSession';
import {requiredContext} from './requiredContext';
import {useSession} from './SessionContext';

// NetInfo would test for the internet by calling a third party. Only our server matters.
NetInfo.configure({reachabilityShouldRun: () => false});

const pingEveryMs = 2000;

const [BackendContext, useBackend] =
  requiredContext<Backend>('ConnectionProvider');
const [OnlineContext, useOnline] =
  requiredContext<boolean>('ConnectionProvider');

export {useBackend, useOnline};

/** Offline means that the phone has lost its network or our server did not answer. It lasts until the server does. */
export const ConnectionProvider = ({
  session,
  children,
}: PropsWithChildren<{session: Session}>) => {
  const {endSession} = useSession();
  const hasNetwork = useNetInfo().isConnected !== false;
  const [serverAnswers, setServerAnswers] = useState(true);
  const [isRevoked, setRevoked] = useState(false);
  const [backend] = useState(() =>
    createBackend({
      ...session,
      onContact: setServerAnswers,
      onSignedOut: () => setRevoked(true),
    }),
  );

  useEffect(() => {
    if (isRevoked) {
      void endSession({wasRevoked: true});
    }
  }, [isRevoked, endSession]);

  useEffect(() => {
    if (serverAnswers || !hasNetwork) {
      return;
    }
    // The outcome arrives through `onContact`.
    const timer = setInterval(
      () => backend.ping().catch(() => {}),
      pingEveryMs,
    );
    return () => clearInterval(timer);
  }, [backend, serverAnswers, hasNetwork]);

  return (
    <BackendContext value={backend}>
      <OnlineContext value={serverAnswers && hasNetwork}>
        {children}
      </OnlineContext>
    </BackendContext>
  );
};
