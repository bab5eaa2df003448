import {useWindowDimensions} from 'react-native';
import {useColumnStyle} from '../../../components/ScrollScreen';
import {sizes} from '../../../theme/sizes';

const roomyCardWidth = 180;
const largestTextForTwoColumns = 1.4;

/** Two columns on a phone, more on a tablet, and fewer when the system's text is large. */
export const useGrid = () => {
  const {width, fontScale} = useWindowDimensions();
  const {paddingLeft, paddingRight} = useColumnStyle();
  const room = width - paddingLeft - paddingRight;
  const fewest = fontScale > largestTextForTwoColumns ? 1 : 2;
  const columns = Math.max(
    fewest,
    Math.floor(room / (roomyCardWidth * fontScale)),
  );
  return {columns, cardWidth: (room - (columns - 1) * sizes.gap) / columns};
};
