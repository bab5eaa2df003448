import {CacheProvider} from '../context/CacheProvider';
import {ConnectionProvider} from '../context/ConnectionContext';
import {OutboxProvider} from '../context/OutboxContext';
import {useSession} from '../context/SessionContext';
import {ownerOf} from '../services/storedSession';
import {AccountNavigator} from './AccountNavigator';
import {authScreens} from './authScreens';
import {ScreenStack} from './stack';

export const RootNavigator = () => {
  const {session} = useSession();
  if (!session) {
    return <ScreenStack>{authScreens}</ScreenStack>;
  }
  const owner = ownerOf(session);
  return (
    <ConnectionProvider session={session}>
      <CacheProvider owner={owner}>
        <OutboxProvider owner={owner}>
          <AccountNavigator />
        </OutboxProvider>
      </CacheProvider>
    </ConnectionProvider>
  );
};
