import {Picker} from '@react-native-picker/picker';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {sizes} from '../../theme/sizes';
import {usePalette} from '../../theme/usePalette';
import {Glyph} from '../Glyph';
import {Row} from '../Row';
import type {Options} from '../Segments';
import {FieldFrame} from './FieldFrame';
import {type FieldProps, useField} from './useField';

/**
 * The phone's own picker: a menu on Android, a wheel on iOS. The wheel reports
 * only a change, so the form must start with one of `values`.
 */
export const MenuField = <
  Typed extends FieldValues,
  Clean,
  Value extends string,
>(
  props: FieldProps<Typed, Clean> & Options<Value>,
) => {
  const {label, icon, hint, values, labels} = props;
  const {value, error, onChange} = useField(props);
  const {text, secondaryText, card, errorText, fieldLine} = usePalette();
  const colours = {color: text, backgroundColor: card};
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row style={[styles.line, {borderColor: error ? errorText : fieldLine}]}>
        {icon && <Glyph name={icon} />}
        <Picker<Value>
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={picked => onChange(picked)}
          dropdownIconColor={secondaryText}
          style={[styles.picker, colours]}
          itemStyle={[styles.wheel, colours]}>
          {values.map(option => (
            <Picker.Item
              key={option}
              value={option}
              label={labels[option]}
              color={text}
              // Android spreads this style, so it cannot be an array.
              style={{...colours, fontSize}}
            />
          ))}
        </Picker>
      </Row>
    </FieldFrame>
  );
};

const fontSize = 18;

const styles = StyleSheet.create({
  line: {borderBottomWidth: 1},
  picker: {flex: 1, minHeight: sizes.target, borderWidth: 0, fontSize},
  wheel: {height: 3 * sizes.target, fontSize},
});
