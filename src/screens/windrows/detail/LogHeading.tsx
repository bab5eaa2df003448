import {StyleSheet} from 'react-native';
import type {Windrow} from '../../../../domain/windrows';
import {OnlineButton} from '../../../components/ActionButton';
import {Row} from '../../../components/Row';
import {Heading} from '../../../components/Type';
import {useShareLog} from '../../../hooks/log';
import {useAction} from '../../../hooks/useAction';
import {sizes} from '../../../theme/sizes';

export const LogHeading = ({windrow}: {windrow: Windrow}) => {
  const share = useAction(useShareLog(windrow));
  return (
    <Row wrap style={styles.heading}>
      <Heading role="heading">Log</Heading>
      <OnlineButton
        type="clear"
        title="Share log as CSV"
        icon="share"
        {...share}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    paddingLeft: sizes.padding,
    paddingRight: 6,
  },
});
