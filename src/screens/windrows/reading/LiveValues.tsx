import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Measure, readingSchema} from '../../../../domain/log';
import {overheatedReading} from '../../../../domain/overheating';
import {Fill} from '../../../components/Row';
import {Tag} from '../../../components/Tag';
import {Caption} from '../../../components/Type';
import {useSite} from '../../../context/AccountContext';
import {useProbeSample} from '../../../hooks/probe';
import {liveValuesOf} from '../../../services/probe/sampler';
import {sizes} from '../../../theme/sizes';
import {MeasureField} from './MeasureField';
import {type SetDraft, textOf, valuesAt} from './setDraft';
import type {DraftActions} from './useSetDraft';

type Props = {draft: SetDraft; actions: DraftActions};

const tooHot = <Tag tone="alarm" icon="local-fire-department" text="Too hot" />;
const optional = <Caption>optional</Caption>;

/** The selected position's four fields. Each follows the probe until it is typed in or kept. */
export const LiveValues = ({draft, actions}: Props) => {
  const {overheatC} = useSite();
  const live = liveValuesOf(useProbeSample());
  const values = valuesAt(draft, draft.position, live);
  const {data: reading, error} = readingSchema.safeParse(values);
  const isHot = reading && overheatedReading([reading], overheatC);

  const fieldFor = (measure: Measure, aside?: ReactNode) => {
    const isAskedFor = measure === 'co2Pct' && values.co2Pct === null;
    const text = textOf(values, measure);
    const issue = error?.issues.find(({path}) => path[0] === measure);
    return (
      <MeasureField
        measure={measure}
        text={text}
        hasCursor={draft.cursor?.measure === measure}
        problem={isAskedFor ? 'Not sent. Type it' : issue?.message}
        insists={draft.isRefused || isAskedFor}
        aside={aside}
        onFocus={() => actions.enterField(measure, text)}
        onChangeText={typed => actions.type(measure, typed)}
        onBlur={() => actions.leaveField(measure)}
      />
    );
  };

  return (
    <View style={styles.fields}>
      <View style={styles.pair}>
        <Fill style={styles.wider}>{fieldFor('tempC', isHot && tooHot)}</Fill>
        <Fill>{fieldFor('co2Pct')}</Fill>
      </View>
      <View style={styles.pair}>
        <Fill style={styles.wider}>{fieldFor('o2Pct', optional)}</Fill>
        <Fill>{fieldFor('ch4Pct', optional)}</Fill>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fields: {gap: 6},
  pair: {flexDirection: 'row', gap: sizes.gap},
  wider: {flex: 1.45},
});
