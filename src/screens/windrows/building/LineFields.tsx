import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import type {RawLot} from '../../../../domain/lots';
import {quantityLabel, unitLabels, units} from '../../../../domain/quantities';
import {lineSchema, takenFromLot} from '../../../../domain/windrows';
import {ActionButton} from '../../../components/ActionButton';
import {SegmentsField} from '../../../components/form/SegmentsField';
import {NumberField} from '../../../components/form/TextField';
import {HazardTag} from '../../../components/HazardTag';
import {IconButton} from '../../../components/IconButton';
import {ItemRow} from '../../../components/list/Item';
import {Fill, Row} from '../../../components/Row';
import {Detail} from '../../../components/Type';
import {sizes} from '../../../theme/sizes';
import {usePalette} from '../../../theme/usePalette';
import type {BuildForm} from './buildForm';
import {lotRow} from './lotRow';

type LineProps = {form: BuildForm; index: number; lot: RawLot};

const DrawOnLot = ({form, index, lot}: LineProps) => {
  const typed = useWatch({control: form.control, name: `lines.${index}`});
  const line = lineSchema.safeParse(typed).data;
  const held = quantityLabel(lot.remainingQty, lot.unit);
  if (!line) {
    return <Detail>The lot holds {held}</Detail>;
  }
  const taken = takenFromLot(line, lot);
  return (
    <Detail colour={taken > lot.remainingQty ? 'errorText' : 'text'}>
      Takes {quantityLabel(taken, lot.unit)} of the lot’s {held}
    </Detail>
  );
};

export const LineFields = ({
  form,
  index,
  lot,
  onRemove,
}: LineProps & {onRemove: () => void}) => {
  const {control, setValue} = form;

  const takeAll = () => {
    setValue(`lines.${index}.unit`, lot.unit);
    setValue(`lines.${index}.qty`, lot.remainingQty, {shouldValidate: true});
  };

  return (
    <View style={[styles.line, {borderColor: usePalette().border}]}>
      <Row style={styles.fromTop}>
        <Fill>
          <ItemRow {...lotRow(lot)}>
            <HazardTag wasteKey={lot.wasteKey} />
          </ItemRow>
        </Fill>
        <IconButton
          icon="close"
          label={`Remove ${lot.description}`}
          colour="secondaryText"
          onPress={onRemove}
        />
      </Row>
      <Row style={[styles.fromTop, styles.fields]}>
        <Fill>
          <NumberField
            control={control}
            name={`lines.${index}.qty`}
            label="Quantity"
            icon="scale"
          />
        </Fill>
        <SegmentsField
          control={control}
          name={`lines.${index}.unit`}
          rechecks={`lines.${index}.qty`}
          label="Unit"
          values={units}
          labels={unitLabels}
        />
      </Row>
      <Row>
        <Fill>
          <DrawOnLot form={form} index={index} lot={lot} />
        </Fill>
        <ActionButton type="clear" title="All of it" onPress={takeAll} />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    paddingTop: sizes.gap,
    paddingHorizontal: sizes.gap,
    marginBottom: 6,
    borderWidth: 1,
    borderRadius: sizes.radius,
  },
  fromTop: {alignItems: 'flex-start'},
  fields: {marginTop: sizes.gap},
});
