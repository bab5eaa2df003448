import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {sizes} from '../../theme/sizes';
import {Row} from '../Row';
import {Heading} from '../Type';

type Props = PropsWithChildren<{title: string}>;

/** Names the cards that follow it, in line with their text. Children stand at the right. */
export const ListHeading = ({title, children}: Props) => (
  <Row wrap style={styles.heading}>
    <Heading role="heading">{title}</Heading>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    paddingTop: sizes.gap,
    paddingLeft: sizes.padding,
    paddingRight: 6,
  },
});
