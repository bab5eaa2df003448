import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Fill, Row} from '../../../components/Row';
import {Tag} from '../../../components/Tag';
import {Detail, Heading} from '../../../components/Type';
import type {WindrowState} from '../../../utils/windrowState';

type Props = PropsWithChildren<{
  windrow: WindrowState;
  progress?: string;
  savedCount?: number;
}>;

/** In large type, a longer name would push the values off a small phone. */
const longestLargeName = 13;

/** Where the operator should be standing. Children stand at the right. */
export const PlaceHeading = ({
  windrow: {placeName, name},
  progress,
  savedCount = 0,
  children,
}: Props) => (
  <Row style={styles.heading}>
    <Fill style={styles.names}>
      <Heading
        role="heading"
        style={placeName.length <= longestLargeName && styles.large}>
        {placeName}
      </Heading>
      <Row wrap>
        {progress !== undefined && (
          <Detail bold colour="primaryText">
            {progress}
          </Detail>
        )}
        <Detail>{name}</Detail>
        {savedCount > 0 && (
          <Tag tone="success" icon="check" text={`${savedCount} saved`} />
        )}
      </Row>
    </Fill>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  heading: {paddingLeft: 4},
  names: {gap: 0},
  large: {fontSize: 32},
});
