import {StyleSheet} from 'react-native';
import {Row} from './Row';
import {Body, Detail} from './Type';

/** A label, with its value at the right. */
export const Fact = ({label, value}: {label: string; value: string}) => (
  <Row accessible>
    <Detail style={styles.label}>{label}</Detail>
    <Body bold style={styles.value}>
      {value}
    </Body>
  </Row>
);

const styles = StyleSheet.create({
  label: {maxWidth: '60%'},
  value: {flex: 1, textAlign: 'right'},
});
