import {type ReactNode, useEffect} from 'react';
import {Keyboard, StyleSheet, TextInput, View} from 'react-native';
import {type Measure, measureLabels} from '../../../../domain/log';
import {signedKeyboard} from '../../../components/form/TextField';
import {Row} from '../../../components/Row';
import {Body, Detail} from '../../../components/Type';
import {sizes} from '../../../theme/sizes';
import {usePalette} from '../../../theme/usePalette';

type Props = {
  measure: Measure;
  text: string;
  hasCursor: boolean;
  problem?: string;
  /** Shows the problem even while the field is empty or being typed in. */
  insists: boolean;
  /** Stands beside the label. */
  aside?: ReactNode;
  onFocus: () => void;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

/** One measured value in large type, which can be typed over. */
export const MeasureField = ({
  measure,
  text,
  hasCursor,
  problem,
  insists,
  aside,
  ...handlers
}: Props) => {
  const palette = usePalette();
  const {name, unit} = measureLabels[measure];
  const error = insists || (text !== '' && !hasCursor) ? problem : undefined;
  const usualLine = hasCursor ? palette.primaryText : palette.fieldLine;

  useEffect(() => {
    if (hasCursor) {
      // Android's back button hides the keyboard but leaves the focus.
      const listener = Keyboard.addListener(
        'keyboardDidHide',
        Keyboard.dismiss,
      );
      return () => listener.remove();
    }
  }, [hasCursor]);

  return (
    <View style={styles.field}>
      <Row wrap style={styles.label}>
        <Detail bold colour="text">
          {name}
        </Detail>
        {aside}
      </Row>
      <Row
        style={[
          styles.box,
          {
            backgroundColor: palette.background,
            borderColor: error ? palette.errorText : usualLine,
          },
        ]}>
        <TextInput
          aria-label={name}
          value={text}
          keyboardType={measure === 'tempC' ? signedKeyboard : 'decimal-pad'}
          autoCorrect={false}
          selectTextOnFocus
          maxFontSizeMultiplier={1.1}
          {...handlers}
          style={[styles.input, styles[measure], {color: palette.text}]}
        />
        <Body colour="secondaryText" style={styles.unit}>
          {unit}
        </Body>
      </Row>
      {error !== undefined && (
        <Detail aria-live="polite" colour="errorText">
          {error}
        </Detail>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 2},
  label: {minHeight: 24, alignContent: 'center'},
  box: {
    gap: 2,
    paddingHorizontal: 8,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    borderBottomWidth: 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontWeight: 'bold',
    fontVariant: ['tabular-nums'],
  },
  tempC: {fontSize: 42, height: sizes.largeTarget},
  co2Pct: {fontSize: 30, height: sizes.largeTarget},
  o2Pct: {fontSize: 24, height: sizes.target},
  ch4Pct: {fontSize: 24, height: sizes.target},
  unit: {flexShrink: 0},
});
