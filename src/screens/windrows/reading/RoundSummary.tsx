import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {countLabel} from '../../../../domain/quantities';
import {ActionButton} from '../../../components/ActionButton';
import {Banner} from '../../../components/Banner';
import {BottomBar} from '../../../components/BottomBar';
import {Glyph} from '../../../components/Glyph';
import {ItemRow} from '../../../components/list/Item';
import {ScrollColumn} from '../../../components/ScrollScreen';
import {Section} from '../../../components/Section';
import {Body, Figure} from '../../../components/Type';
import {useSite} from '../../../context/AccountContext';
import {heatWarnings} from './heatWarnings';
import type {Round} from './useRound';
import type {TapGuard} from './useTapGuard';

type Props = {round: Round; guard: TapGuard; onReturnToSkipped: () => void};

export const RoundSummary = ({round, guard, onReturnToSkipped}: Props) => {
  const navigation = useNavigation();
  const {measured, skipped} = round;
  const warnings = heatWarnings(measured, useSite().overheatC);
  return (
    <>
      <ScrollColumn>
        <View style={styles.result}>
          <Glyph name="task-alt" colour="successText" size={56} />
          <Figure role="heading">Round finished</Figure>
          <Body colour="secondaryText">
            {countLabel(measured.length, 'windrow')} measured
          </Body>
        </View>
        {warnings.map(warning => (
          <Banner key={warning} tone="alarm" text={warning} />
        ))}
        {skipped.length > 0 && (
          <Section
            title="Skipped"
            aside={
              <ActionButton
                type="outline"
                title="Measure now"
                onPress={guard(onReturnToSkipped)}
              />
            }>
            {skipped.map(({id, placeName, name}) => (
              <ItemRow
                key={id}
                icon="skip-next"
                title={placeName}
                detail={name}
              />
            ))}
          </Section>
        )}
      </ScrollColumn>
      <BottomBar>
        <ActionButton large title="Done" onPress={guard(navigation.goBack)} />
      </BottomBar>
    </>
  );
};

const styles = StyleSheet.create({
  result: {alignItems: 'center', gap: 4, paddingVertical: 24},
});
