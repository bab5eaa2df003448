import {useState} from 'react';
import {ActionButton} from '../components/ActionButton';
import {NotLoaded} from '../components/States';
import {UnsentBadge} from '../components/UnsentBadge';
import {AccountContext, useAccount} from '../context/AccountContext';
import {ProbeProvider} from '../context/ProbeContext';
import {useAccountQuery, useSignOut} from '../hooks/account';
import {useDocumentNews} from '../hooks/documentCopies';
import {SiteSetupScreen} from '../screens/setup/SiteSetupScreen';
import {compostScreens} from './compostScreens';
import {documentScreens} from './documentScreens';
import {HomeTabs} from './HomeTabs';
import {logScreens} from './logScreens';
import {rawStoreScreens} from './rawStoreScreens';
import {readingScreens} from './readingScreens';
import {siteScreens} from './siteScreens';
import {ScreenStack, Stack} from './stack';
import {windrowScreens} from './windrowScreens';

const placesOverHome = {index: 1, routes: [{name: 'Home'}, {name: 'Places'}]};

const SiteNavigator = () => {
  const {site} = useAccount();
  const [isFirstRun] = useState(!site);
  useDocumentNews();
  if (!site) {
    return (
      <ScreenStack>
        <Stack.Screen
          name="SiteSetup"
          component={SiteSetupScreen}
          options={{title: 'Site setup'}}
        />
      </ScreenStack>
    );
  }
  return (
    <ProbeProvider>
      <ScreenStack
        initialState={isFirstRun ? placesOverHome : undefined}
        headerRight={() => <UnsentBadge />}>
        <Stack.Screen
          name="Home"
          component={HomeTabs}
          options={{headerShown: false}}
        />
        {windrowScreens}
        {readingScreens}
        {logScreens}
        {rawStoreScreens}
        {documentScreens}
        {compostScreens}
        {siteScreens}
      </ScreenStack>
    </ProbeProvider>
  );
};

/** Waits until the signed-in user and their site are known, from the server or from last time. */
export const AccountNavigator = () => {
  const account = useAccountQuery();
  const signOut = useSignOut();
  return account.data ? (
    <AccountContext value={account.data}>
      <SiteNavigator />
    </AccountContext>
  ) : (
    <NotLoaded query={account}>
      <ActionButton type="clear" title="Sign out" onPress={signOut} />
    </NotLoaded>
  );
};
