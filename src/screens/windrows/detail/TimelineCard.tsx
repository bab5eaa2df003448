import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {type LogEntry, mayStrike, type Strike} from '../../../../domain/log';
import {ActionButton} from '../../../components/ActionButton';
import {Banner} from '../../../components/Banner';
import {LogContentSummary} from '../../../components/LogContentSummary';
import {Section} from '../../../components/Section';
import {Touch} from '../../../components/Touch';
import {Detail} from '../../../components/Type';
import {useUser} from '../../../context/AccountContext';
import {momentLabel} from '../../../utils/phoneTime';
import type {TimelineEntry} from '../../../utils/timeline';
import {EntryHeading} from '../EntryHeading';
import {UnsentSummary} from '../UnsentSummary';

const StrikeLink = ({entry}: {entry: LogEntry}) => {
  const navigation = useNavigation();
  return (
    <Touch onPress={() => navigation.navigate('StrikeEntry', {entry})}>
      <Detail colour="primaryText">Strike out</Detail>
    </Touch>
  );
};

const strikeNote = ({userName, at, reason}: Strike) =>
  `Struck out by ${userName} (${momentLabel(at)}): ${reason}`;

const SentCard = ({entry, isLocked}: {entry: LogEntry; isLocked: boolean}) => {
  const {struck} = entry;
  const canBeStruck = mayStrike(useUser(), entry) && !struck && !isLocked;
  return (
    <Section>
      <EntryHeading content={entry} userName={entry.userName}>
        {canBeStruck && <StrikeLink entry={entry} />}
      </EntryHeading>
      <LogContentSummary
        content={entry}
        valueStyle={struck ? styles.struck : undefined}
      />
      {struck && <Detail colour="errorText">{strikeNote(struck)}</Detail>}
    </Section>
  );
};

const UnsentCard = ({entry}: {entry: TimelineEntry}) => {
  const navigation = useNavigation();
  return (
    <Section>
      <UnsentSummary content={entry} hasFailed={entry.status === 'failed'} />
      {entry.status === 'failed' && (
        <Banner tone="error" text={entry.failure}>
          <ActionButton
            destructive
            type="outline"
            title="Open outbox"
            onPress={() => navigation.navigate('Outbox')}
          />
        </Banner>
      )}
    </Section>
  );
};

type Props = {entry: TimelineEntry; isLocked: boolean};

export const TimelineCard = memo(({entry, isLocked}: Props) =>
  entry.status === 'sent' ? (
    <SentCard entry={entry} isLocked={isLocked} />
  ) : (
    <UnsentCard entry={entry} />
  ),
);

const styles = StyleSheet.create({
  struck: {textDecorationLine: 'line-through'},
});
