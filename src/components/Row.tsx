import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {sizes} from '../theme/sizes';

/** Children side by side. With `wrap`, they flow onto further lines. */
export const Row = ({
  wrap,
  style,
  ...viewProps
}: ViewProps & {wrap?: boolean}) => (
  <View {...viewProps} style={[styles.row, wrap && styles.wrap, style]} />
);

/** The part of a row that takes the width left over. */
export const Fill = ({style, ...viewProps}: ViewProps) => (
  <View {...viewProps} style={[styles.fill, style]} />
);

/** Children side by side, each as wide as the others. */
export const Columns = ({children}: PropsWithChildren) => (
  <View style={styles.columns}>
    {Children.map(children, child => child && <Fill>{child}</Fill>)}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: sizes.gap},
  wrap: {flexWrap: 'wrap', gap: 6},
  fill: {flex: 1, minWidth: 0, gap: 2},
  columns: {flexDirection: 'row', gap: sizes.gap},
});
