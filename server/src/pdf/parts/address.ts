import {stack} from '../layout/boxes';
import type {Part} from '../layout/part';
import {text} from '../layout/text';
import {styles} from '../layout/theme';
import type {Party} from '../snapshots';

const maxAddressLines = 6;

/** An address of very many lines runs on, since it could be taller than the page. */
const compact = (addressText: string) => {
  const addressLines = addressText.split('\n');
  return addressLines.length > maxAddressLines
    ? addressLines.join(', ')
    : addressText;
};

export const nameAndAddress = ({name, addressText}: Party): Part =>
  stack(
    [text(name, styles.lead), addressText ? text(compact(addressText)) : null],
    1,
  );
