import {Button} from '@rneui/themed';
import {StyleSheet, View} from 'react-native';
import {useOnline} from '../context/ConnectionContext';
import type {ColourName} from '../theme/palettes';
import {sizes} from '../theme/sizes';
import {usePalette} from '../theme/usePalette';
import {Glyph, type GlyphName} from './Glyph';
import {Caption} from './Type';

export type ActionButtonProps = {
  title: string;
  onPress: () => void;
  icon?: GlyphName;
  type?: 'solid' | 'outline' | 'clear';
  destructive?: boolean;
  large?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For a screen reader, where the title alone says too little. */
  label?: string;
};

const inkOf = ({
  type = 'solid',
  destructive,
  disabled,
}: ActionButtonProps): ColourName => {
  if (disabled) {
    return 'secondaryText';
  }
  if (type === 'solid') {
    return 'onFill';
  }
  return destructive ? 'errorText' : 'primaryText';
};

export const ActionButton = (props: ActionButtonProps) => {
  const {
    title,
    label = title,
    icon,
    type,
    destructive,
    large,
    busy,
    disabled,
    onPress,
  } = props;
  const palette = usePalette();
  const ink = inkOf(props);
  return (
    <Button
      title={title}
      aria-label={label}
      type={type}
      color={destructive ? palette.danger : palette.primary}
      icon={icon && <Glyph name={icon} colour={ink} size={large ? 28 : 20} />}
      loading={busy}
      disabled={disabled}
      onPress={() => onPress()}
      buttonStyle={[{borderColor: palette[ink]}, large && styles.large]}
      titleStyle={[{color: palette[ink]}, large && styles.largeTitle]}
    />
  );
};

/** A button for something that cannot wait in the outbox. */
export const OnlineButton = (props: ActionButtonProps) => {
  const isOnline = useOnline();
  return (
    <View style={styles.withNote}>
      <ActionButton {...props} disabled={props.disabled || !isOnline} />
      {!isOnline && <Caption centred>Needs connection</Caption>}
    </View>
  );
};

const styles = StyleSheet.create({
  large: {minHeight: sizes.largeTarget},
  largeTitle: {fontSize: 18},
  withNote: {gap: 2},
});
