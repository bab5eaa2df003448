import {useContext, useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {Banner} from '../Banner';
import {ScrollToEnd} from '../ScrollScreen';

/** Why a form was not saved: a `failure` of the whole, or else its marked fields. */
export const FormProblem = ({failure}: {failure?: string}) => {
  const scrollToEnd = useContext(ScrollToEnd);
  const text = failure ?? 'Check the marked fields';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  // The banner pushes Save down. After a failure, Save is what is needed next.
  return (
    <View key={text} onLayout={failure ? scrollToEnd : undefined}>
      <Banner tone="error" text={text} />
    </View>
  );
};
