import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useOnline} from '../context/ConnectionContext';
import {useOutboxCondition, useUnsentEntries} from '../context/OutboxContext';
import {Tag} from './Tag';
import {Touch} from './Touch';

const UnsentTag = () => {
  const unsent = useUnsentEntries();
  const condition = useOutboxCondition();
  const isOnline = useOnline();

  if (condition !== 'sound') {
    return <Tag tone="error" icon="error-outline" text="Check outbox" />;
  }
  if (unsent.some(entry => entry.failure)) {
    return (
      <Tag tone="error" icon="error-outline" text={`${unsent.length} unsent`} />
    );
  }
  if (unsent.length > 0) {
    return (
      <Tag
        tone="caution"
        icon={isOnline ? 'cloud-upload' : 'cloud-off'}
        text={`${unsent.length} unsent`}
      />
    );
  }
  return isOnline ? (
    <Tag tone="info" icon="cloud-done" text="All sent" />
  ) : (
    <Tag icon="cloud-off" text="Offline" />
  );
};

/** In every header: how many entries are unsent. A tap opens the outbox. */
export const UnsentBadge = () => {
  const navigation = useNavigation();
  return (
    <Touch
      accessibilityHint="Opens the outbox"
      onPress={() => navigation.navigate('Outbox')}
      style={styles.badge}>
      <UnsentTag />
    </Touch>
  );
};

const styles = StyleSheet.create({badge: {paddingHorizontal: 8}});
