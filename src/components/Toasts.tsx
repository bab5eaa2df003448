import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {type Tone, tones} from '../theme/palettes';
import {sizes} from '../theme/sizes';
import {usePalette} from '../theme/usePalette';
import {Banner} from './Banner';

const ToastBanner = ({tone, text}: {tone: Tone; text?: string}) => {
  const borderColor = usePalette()[tones[tone].ink];
  return text ? (
    <View style={[styles.toast, {borderColor}]}>
      <Banner tone={tone} text={text} />
    </View>
  ) : null;
};

const config: ToastConfig = {
  success: ({text1}) => <ToastBanner tone="success" text={text1} />,
  info: ({text1}) => <ToastBanner tone="info" text={text1} />,
  error: ({text1}) => <ToastBanner tone="error" text={text1} />,
  alarm: ({text1}) => <ToastBanner tone="alarm" text={text1} />,
};

/** Below the header, so that a toast covers neither Back nor the buttons at the foot. */
export const Toasts = () => (
  <Toast
    config={config}
    topOffset={useSafeAreaInsets().top + sizes.largeTarget + sizes.gap}
  />
);

const styles = StyleSheet.create({
  toast: {
    width: '94%',
    maxWidth: 480,
    borderWidth: 1,
    borderRadius: sizes.radius + 1,
  },
});
