import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Fill, Row} from '../../../components/Row';
import {Detail, Figure} from '../../../components/Type';
import type {WindrowState} from '../../../utils/windrowState';

type Props = PropsWithChildren<{windrow: WindrowState; progress?: string}>;

/** Where the operator should be standing. Children stand at the right. */
export const PlaceHeading = ({windrow, progress, children}: Props) => (
  <Row style={styles.heading}>
    <Fill style={styles.names}>
      <Figure role="heading">{windrow.placeName}</Figure>
      <Row wrap>
        {progress !== undefined && (
          <Detail bold colour="primaryText">
            {progress}
          </Detail>
        )}
        <Detail>{windrow.name}</Detail>
      </Row>
    </Fill>
    {children}
  </Row>
);

const styles = StyleSheet.create({heading: {paddingLeft: 4}, names: {gap: 0}});
