import {dayLabel} from '../../../../domain/days';
import {quantityLabel} from '../../../../domain/quantities';
import {wasteKeyLabel} from '../../../../domain/wasteCatalogue';
import {framed, sideBySide, stack} from '../layout/boxes';
import type {FlowItem} from '../layout/part';
import {text} from '../layout/text';
import {lines, sectionGap, styles} from '../layout/theme';
import {fact, keyFigure, labelled} from '../parts/facts';
import {section} from '../parts/section';
import type {IntakeSlip} from '../snapshots';
import {particulars} from './particulars';
import {signatures} from './signatures';

const correction = ({replaces}: IntakeSlip): FlowItem[] => {
  if (!replaces) {
    return [];
  }
  const notice = stack(
    [
      text(`Correction: this slip replaces ${replaces.number}`, styles.strong),
      text(`Reason: ${replaces.reason}`),
    ],
    2,
  );
  return [{part: framed(notice, lines.firm), spaceAbove: sectionGap}];
};

const quantity = ({qty, unit, grossT, tareT}: IntakeSlip) => {
  const name = unit === 't' ? 'Net weight' : 'Volume';
  return keyFigure(
    [name, quantityLabel(qty, unit)],
    grossT === null || tareT === null
      ? undefined
      : [
          ['Gross', quantityLabel(grossT, 't')],
          ['Tare', quantityLabel(tareT, 't')],
        ],
  );
};

const material = ({wasteKey, description}: IntakeSlip) => {
  const keyAndName = stack(
    [
      text(wasteKeyLabel(wasteKey), styles.lead),
      text(wasteKey.name),
      wasteKey.hazardous ? text('* Hazardous waste', styles.alert) : null,
    ],
    1,
  );
  return section('Material', [
    sideBySide(
      labelled('Waste key', keyAndName),
      fact(['Description', description]),
    ),
  ]);
};

export const intakeSlip = (slip: IntakeSlip): FlowItem[] => [
  particulars(slip, 'Supplier', [
    ['Received on', dayLabel(slip.receivedAt)],
    ['Vehicle plate', slip.plate ?? 'Not recorded'],
  ]),
  ...correction(slip),
  quantity(slip),
  material(slip),
  signatures('supplier'),
];
