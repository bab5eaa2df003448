import {rule, sideBySide, space, stack} from '../layout/boxes';
import type {FlowItem} from '../layout/part';
import {text} from '../layout/text';
import {lines, styles} from '../layout/theme';

const signatureLine = (signer: string) =>
  stack([space(64), rule(lines.firm), text(signer, styles.label)], 4);

export const signatures = (...signers: string[]): FlowItem => ({
  part: sideBySide(...signers.map(signatureLine)),
  spaceAbove: 18,
});
