import type {ContactKind} from '../../../../domain/contacts';
import {rule, sideBySide, space, stack} from '../layout/boxes';
import type {FlowItem} from '../layout/part';
import {text} from '../layout/text';
import {lines, sectionGap, styles} from '../layout/theme';

const lineToFill = (label: string) =>
  stack([space(34), rule(lines.firm), text(label, styles.label)], 3);

const signature = (signer: string) =>
  stack([
    text(`For the ${signer}`, styles.heading),
    lineToFill('Name'),
    lineToFill('Signature'),
  ]);

export const signatures = (party: ContactKind): FlowItem => ({
  part: sideBySide(signature(party), signature('site')),
  spaceAbove: 1.5 * sectionGap,
  keepWithPrevious: true,
});
