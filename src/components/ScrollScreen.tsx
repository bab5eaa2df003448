import {HeaderHeightContext} from '@react-navigation/elements';
import {createContext, type PropsWithChildren, useContext, useRef} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes} from '../theme/sizes';

/** For the content of whatever scrolls: a centred column of cards, clear of the phone's edges. */
export const useColumnStyle = (
  maxWidth: ViewStyle['maxWidth'] = sizes.contentWidth,
) => {
  const {left, right, bottom} = useSafeAreaInsets();
  return {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth,
    gap: sizes.gap,
    paddingTop: sizes.gap,
    paddingLeft: sizes.gap + left,
    paddingRight: sizes.gap + right,
    paddingBottom: sizes.gap + bottom,
  } satisfies ViewStyle;
};

/** Shrinks as the keyboard opens. Android draws edge to edge, so it needs this too. */
export const AboveKeyboard = ({children}: PropsWithChildren) => (
  <KeyboardAvoidingView
    behavior="padding"
    keyboardVerticalOffset={useContext(HeaderHeightContext)}
    style={styles.screen}>
    {children}
  </KeyboardAvoidingView>
);

/** Brings the foot of the surrounding column into sight. */
export const ScrollToEnd = createContext(() => {});

export const ScrollColumn = ({children}: PropsWithChildren) => {
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useColumnStyle()}>
      <ScrollToEnd value={() => scroller.current?.scrollToEnd()}>
        {children}
      </ScrollToEnd>
    </ScrollView>
  );
};

export const ScrollScreen = ({children}: PropsWithChildren) => (
  <AboveKeyboard>
    <ScrollColumn>{children}</ScrollColumn>
  </AboveKeyboard>
);

const styles = StyleSheet.create({screen: {flex: 1}});
