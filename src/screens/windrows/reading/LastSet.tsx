import {ReadingsTable} from '../../../components/ReadingsTable';
import {Section} from '../../../components/Section';
import {Detail} from '../../../components/Type';
import {momentLabel} from '../../../utils/phoneTime';
import type {WindrowState} from '../../../utils/windrowState';
import {latestSet} from '../windrowFacts';

/** Something to compare with, so that an odd value is noticed on the spot. */
export const LastSet = ({windrow}: {windrow: WindrowState}) =>
  windrow.lastMeasuredAt !== null && (
    <Section
      title="Last time"
      aside={<Detail>{momentLabel(windrow.lastMeasuredAt)}</Detail>}>
      <ReadingsTable readings={latestSet(windrow)} />
    </Section>
  );
