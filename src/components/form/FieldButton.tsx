import {Keyboard, StyleSheet} from 'react-native';
import {usePalette} from '../../theme/usePalette';
import {Glyph, type GlyphName} from '../Glyph';
import {Fill, Row} from '../Row';
import {Touch} from '../Touch';
import {Body} from '../Type';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

export type FieldButtonProps = Omit<FieldFrameProps, 'children'> & {
  label: string;
  icon?: GlyphName;
  text: string | undefined;
  placeholder?: string;
  onPress: () => void;
};

/** Looks like a text field, and opens a picker. */
export const FieldButton = ({
  label,
  hint,
  error,
  icon,
  text,
  placeholder = 'Choose',
  onPress,
}: FieldButtonProps) => {
  const {errorText, fieldLine} = usePalette();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touch
        aria-label={label}
        aria-valuetext={text ?? placeholder}
        accessibilityHint={error}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.line, {borderColor: error ? errorText : fieldLine}]}>
        <Row>
          {icon && <Glyph name={icon} />}
          <Fill>
            <Body colour={text ? 'text' : 'secondaryText'} style={styles.text}>
              {text ?? placeholder}
            </Body>
          </Fill>
          <Glyph name="arrow-drop-down" colour="secondaryText" />
        </Row>
      </Touch>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  line: {borderBottomWidth: 1, paddingVertical: 4},
  text: {fontSize: 18},
});
