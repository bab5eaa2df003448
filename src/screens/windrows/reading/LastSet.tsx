import {ReadingsTable} from '../../../components/ReadingsTable';
import {Section} from '../../../components/Section';
import {Detail} from '../../../components/Type';
import {momentLabel} from '../../../utils/phoneTime';
import type {WindrowState} from '../../../utils/windrowState';

/** Something to compare with, so that an odd value is noticed on the spot. */
export const LastSet = ({windrow}: {windrow: WindrowState}) => {
  const {lastMeasuredAt, lastReadings} = windrow;
  return (
    lastMeasuredAt !== null && (
      <Section
        title="Last time"
        aside={<Detail>{momentLabel(lastMeasuredAt)}</Detail>}>
        <ReadingsTable
          readings={lastReadings.filter(
            ({takenAt}) => takenAt === lastMeasuredAt,
          )}
        />
      </Section>
    )
  );
};
