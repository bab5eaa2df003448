import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useOnline} from '../../context/ConnectionContext';
import {sizes} from '../../theme/sizes';
import {usePalette} from '../../theme/usePalette';
import {Glyph} from '../Glyph';
import {Row} from '../Row';
import {Touch} from '../Touch';
import {Body, Caption} from '../Type';

export type AddButtonProps = {label: string; onPress: () => void};

export const addButtonHeight = 56;

/** Floats over a list's lower right corner. */
export const AddButton = ({label, onPress}: AddButtonProps) => {
  const {primary, border} = usePalette();
  const isOnline = useOnline();
  const {right, bottom} = useSafeAreaInsets();
  const ink = isOnline ? 'onFill' : 'text';
  return (
    <View style={[styles.corner, {right, bottom}]}>
      <Touch
        aria-label={label}
        accessibilityHint={isOnline ? undefined : 'Needs connection'}
        disabled={!isOnline}
        onPress={onPress}
        style={[styles.button, {backgroundColor: isOnline ? primary : border}]}>
        <Row>
          <Glyph name={isOnline ? 'add' : 'cloud-off'} colour={ink} />
          <View>
            <Body bold colour={ink}>
              {label}
            </Body>
            {!isOnline && <Caption colour={ink}>Needs connection</Caption>}
          </View>
        </Row>
      </Touch>
    </View>
  );
};

const styles = StyleSheet.create({
  corner: {position: 'absolute', pointerEvents: 'box-none'},
  button: {
    minHeight: addButtonHeight,
    margin: sizes.padding,
    paddingLeft: sizes.padding,
    paddingRight: 20,
    borderRadius: addButtonHeight / 2,
  },
});
