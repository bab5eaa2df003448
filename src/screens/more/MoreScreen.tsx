import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {ScrollColumn} from '../../components/ScrollScreen';
import {Section} from '../../components/Section';
import {Tag} from '../../components/Tag';
import {Caption} from '../../components/Type';
import {useAccount, useMay} from '../../context/AccountContext';
import {useDevice} from '../../context/DeviceContext';
import {useUnsentEntries} from '../../context/OutboxContext';
import {useWarnings} from '../../hooks/warnings';
import {MenuRow} from './MenuRow';
import {SignOutButton} from './SignOutButton';
import {UserSummary} from './UserSummary';

const WarningCount = () => {
  const {data: warnings = [], hasNextPage} = useWarnings();
  const text = `${warnings.length}${hasNextPage ? '+' : ''} open`;
  return warnings.length > 0 && <Tag tone="alarm" text={text} />;
};

const OutboxCount = () => {
  const unsent = useUnsentEntries();
  const failed = unsent.filter(entry => entry.failure);
  if (failed.length > 0) {
    return (
      <Tag tone="error" text={`${failed.length} of ${unsent.length} failed`} />
    );
  }
  return (
    unsent.length > 0 && (
      <Tag tone="caution" text={`${unsent.length} waiting`} />
    )
  );
};

const RecordsCard = () => {
  const {navigate} = useNavigation();
  return (
    <Section title="Records">
      <View>
        <MenuRow
          icon="description"
          title="Documents"
          onPress={() => navigate('Documents')}
        />
        <MenuRow
          icon="local-fire-department"
          title="Warnings"
          onPress={() => navigate('Warnings')}>
          <WarningCount />
        </MenuRow>
        <MenuRow
          icon="cloud-upload"
          title="Outbox"
          onPress={() => navigate('Outbox')}>
          <OutboxCount />
        </MenuRow>
      </View>
    </Section>
  );
};

const ContactsCard = () => {
  const {navigate} = useNavigation();
  return (
    <Section title="Contacts">
      <View>
        <MenuRow
          icon="local-shipping"
          title="Suppliers"
          onPress={() => navigate('Contacts', {kind: 'supplier'})}
        />
        <MenuRow
          icon="storefront"
          title="Customers"
          onPress={() => navigate('Contacts', {kind: 'customer'})}
        />
      </View>
    </Section>
  );
};

const SiteCard = () => {
  const {navigate} = useNavigation();
  return (
    <Section title="Site">
      <View>
        <MenuRow
          icon="grid-view"
          title="Windrow places"
          onPress={() => navigate('Places')}
        />
        <MenuRow
          icon="category"
          title="Material types"
          onPress={() => navigate('MaterialTypes')}
        />
        <MenuRow icon="group" title="Users" onPress={() => navigate('Users')} />
        <MenuRow
          icon="settings"
          title="Site settings"
          onPress={() => navigate('SiteSettings')}
        />
      </View>
    </Section>
  );
};

export const MoreScreen = () => {
  const {user, serverVersion} = useAccount();
  const {appVersion} = useDevice();
  const mayManageSite = useMay('manageSite');
  return (
    <ScrollColumn>
      <Section>
        <UserSummary large user={user} />
      </Section>
      <RecordsCard />
      <ContactsCard />
      {mayManageSite && <SiteCard />}
      <SignOutButton />
      <Caption centred>
        Turnwell {appVersion} · Server {serverVersion}
      </Caption>
    </ScrollColumn>
  );
};
