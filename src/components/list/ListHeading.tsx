import {StyleSheet} from 'react-native';
import {sizes} from '../../theme/sizes';
import {Heading} from '../Type';

/** Names the cards that follow it, in line with their text. */
export const ListHeading = ({title}: {title: string}) => (
  <Heading role="heading" style={styles.heading}>
    {title}
  </Heading>
);

const styles = StyleSheet.create({
  heading: {paddingTop: sizes.gap, paddingHorizontal: sizes.padding},
});
