import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {quantityLabel} from '../../../../domain/quantities';
import type {CompositionLine} from '../../../../domain/windrows';
import {ActionButton} from '../../../components/ActionButton';
import {ItemRow} from '../../../components/list/Item';
import {Section} from '../../../components/Section';

/** More would push the log far down the screen. */
const linesAtFirst = 3;

export const Composition = ({lines}: {lines: CompositionLine[]}) => {
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? lines : lines.slice(0, linesAtFirst);
  return (
    <Section title="Composition">
      {shown.map(line => (
        <ItemRow
          key={line.id}
          title={line.description}
          detail={line.supplierName}
          figure={quantityLabel(line.qty, line.unit)}
          onPress={() =>
            navigation.navigate('LotDetail', {lotId: line.rawLotId})
          }
        />
      ))}
      {lines.length > linesAtFirst && (
        <ActionButton
          type="clear"
          title={showsAll ? 'Show fewer' : `Show all ${lines.length}`}
          icon={showsAll ? 'expand-less' : 'expand-more'}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Section>
  );
};
