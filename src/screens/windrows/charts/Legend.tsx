import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {positionLabels} from '../../../../domain/log';
import {Row} from '../../../components/Row';
import {Caption} from '../../../components/Type';
import {usePalette} from '../../../theme/usePalette';
import {type Plot, symbols} from './chartOption';

const Key = ({text, children}: PropsWithChildren<{text: string}>) => (
  <Row style={styles.key}>
    {children}
    <Caption colour="text">{text}</Caption>
  </Row>
);

export const Legend = ({plot: {lines, thresholdC}}: {plot: Plot}) => {
  const palette = usePalette();
  const dash = [styles.dash, {backgroundColor: palette.errorText}];
  return (
    <Row wrap style={styles.legend}>
      {lines.map(({position}) => (
        <Key key={position} text={positionLabels[position]}>
          <View
            style={[
              styles[symbols[position]],
              {backgroundColor: palette[position]},
            ]}
          />
        </Key>
      ))}
      {thresholdC !== undefined && (
        <Key text={`Threshold ${thresholdC} °C`}>
          <View style={dash} />
          <View style={dash} />
        </Key>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  legend: {justifyContent: 'center', columnGap: 12},
  key: {gap: 4},
  rect: {width: 10, height: 10},
  circle: {width: 10, height: 10, borderRadius: 5},
  diamond: {width: 8, height: 8, margin: 1, transform: [{rotate: '45deg'}]},
  dash: {width: 7, height: 2},
});
