import {StyleSheet, View} from 'react-native';
import {Body} from '../../components/Type';
import {usePalette} from '../../theme/usePalette';

type Props = {name: string; size: number; muted?: boolean};

/** A name's first letter in a circle. Screen readers skip it: the name stands beside it. */
export const InitialAvatar = ({name, size, muted}: Props) => {
  const {primary, neutralTint} = usePalette();
  const [initial = ''] = name.toUpperCase();
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: muted ? neutralTint : primary,
  };
  return (
    <View aria-hidden style={[styles.centre, circle]}>
      <Body
        bold
        allowFontScaling={false}
        colour={muted ? 'secondaryText' : 'onFill'}
        style={{fontSize: size * 0.42}}>
        {initial}
      </Body>
    </View>
  );
};

const styles = StyleSheet.create({
  centre: {alignItems: 'center', justifyContent: 'center'},
});
