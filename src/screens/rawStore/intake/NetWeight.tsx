import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {netWeight, weightRule} from '../../../../domain/intakes';
import {quantityLabel} from '../../../../domain/quantities';
import {readNumber} from '../../../../domain/typedNumbers';
import {Row} from '../../../components/Row';
import {Body, Figure} from '../../../components/Type';
import {tones} from '../../../theme/palettes';
import {sizes} from '../../../theme/sizes';
import {usePalette} from '../../../theme/usePalette';
import {useIntakeForm} from './intakeForm';

const useTypedNet = (): number | null => {
  const {control} = useIntakeForm();
  const [grossT, tareT] = useWatch({control, name: ['grossT', 'tareT']}).map(
    typed => readNumber(typed, weightRule).value,
  );
  return grossT === undefined || tareT === undefined
    ? null
    : netWeight({grossT, tareT});
};

export const NetWeight = () => {
  const net = useTypedNet();
  const {ground, ink} = net !== null && net <= 0 ? tones.error : tones.info;
  return (
    <Row
      wrap
      accessible
      aria-live="polite"
      style={[styles.panel, {backgroundColor: usePalette()[ground]}]}>
      <Body bold colour={ink}>
        Net weight
      </Body>
      <Figure colour={ink} style={styles.figure}>
        {net === null ? '– t' : quantityLabel(net, 't')}
      </Figure>
    </Row>
  );
};

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'space-between',
    marginBottom: 6,
    padding: sizes.padding,
    borderRadius: sizes.radius,
  },
  figure: {fontSize: 36},
});
