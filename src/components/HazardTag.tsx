import {findWasteKey} from '../../domain/wasteCatalogue';
import {Tag} from './Tag';

/** Says in a word what the catalogue's star means. Other keys show nothing. */
export const HazardTag = ({wasteKey}: {wasteKey: string}) =>
  findWasteKey(wasteKey)?.hazardous ? (
    <Tag tone="caution" icon="warning-amber" text="Hazardous" />
  ) : null;
