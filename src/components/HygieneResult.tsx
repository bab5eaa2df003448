import {StyleSheet, View} from 'react-native';
import type {Hygiene} from '../../domain/hygiene';
import {
  profileLabel,
  progressLabel,
  runEndLabel,
  verdictLabel,
} from '../../domain/hygieneLabels';
import {Meter} from './Meter';
import {Tag} from './Tag';
import {Body, Caption, Detail} from './Type';

/** When the profile was met or else the nearest step, and why the last run ended. */
export const HygieneResult = ({hygiene}: {hygiene: Hygiene}) => {
  const {met, days, step, lastRunEnd, profile} = hygiene;
  return (
    <View style={styles.result}>
      <Body bold>{progressLabel(hygiene)}</Body>
      {met ? (
        <Tag tone="success" icon="verified" text={verdictLabel(met)} />
      ) : (
        <Meter
          label="Hygiene progress"
          value={days}
          max={step.days}
          colour="primaryText"
        />
      )}
      {lastRunEnd && (
        <Detail colour="cautionText">{runEndLabel(lastRunEnd)}</Detail>
      )}
      <Caption>{profileLabel(profile)}</Caption>
    </View>
  );
};

const styles = StyleSheet.create({result: {gap: 6}});
