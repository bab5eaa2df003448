import {endOfToday} from 'date-fns/endOfToday';
import {parseISO} from 'date-fns/parseISO';
import {dayLabel} from '../../../../domain/days';
import {type DocumentFilter, documentTypes} from '../../../../domain/documents';
import type {Day} from '../../../../domain/fields';
import {ActionButton} from '../../../components/ActionButton';
import {DateButton} from '../../../components/form/DateButton';
import {Columns} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {Segments} from '../../../components/Segments';
import {dayOnPhone, today} from '../../../utils/phoneTime';

export type TypeAndDays = Omit<DocumentFilter, 'q'>;

// Shorter than the documents' names, so that all four fit a small phone.
const choiceLabels = {
  all: 'All',
  intakeSlip: 'Intake',
  deliverySlip: 'Delivery',
  dataSheet: 'Data sheet',
};

type DayProps = {label: string; day: Day | null; onPick: (day: Day) => void};

const DayButton = ({label, day, onPick}: DayProps) => (
  <DateButton
    label={label}
    text={day ? dayLabel(day) : undefined}
    placeholder="Any date"
    mode="date"
    value={parseISO(day ?? today())}
    maximumDate={endOfToday()}
    onPick={picked => onPick(dayOnPhone(picked))}
  />
);

type Props = {value: TypeAndDays; onChange: (value: TypeAndDays) => void};

/** A day that is picked beyond the other end takes that end with it. */
export const DocumentFilters = ({value: {type, from, to}, onChange}: Props) => {
  const pickFrom = (day: Day) =>
    onChange({type, from: day, to: to && to < day ? day : to});
  const pickTo = (day: Day) =>
    onChange({type, from: from && from > day ? day : from, to: day});

  return (
    <Section>
      <Segments
        label="Type"
        values={['all', ...documentTypes]}
        labels={choiceLabels}
        value={type ?? 'all'}
        onChange={choice =>
          onChange({type: choice === 'all' ? null : choice, from, to})
        }
      />
      <Columns>
        <DayButton label="From" day={from} onPick={pickFrom} />
        <DayButton label="To" day={to} onPick={pickTo} />
      </Columns>
      {(from !== null || to !== null) && (
        <ActionButton
          type="clear"
          title="Clear dates"
          icon="close"
          onPress={() => onChange({type, from: null, to: null})}
        />
      )}
    </Section>
  );
};
