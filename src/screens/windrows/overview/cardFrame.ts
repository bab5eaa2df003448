import type {ViewStyle} from 'react-native';
import {sizes} from '../../../theme/sizes';

/** The outline of a place in the grid, built on or empty. */
export const cardFrame: ViewStyle = {
  maxWidth: '100%',
  gap: sizes.gap,
  padding: 12,
  borderWidth: 1,
  borderRadius: sizes.radius,
};
