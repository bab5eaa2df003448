import type {Windrow} from '../../domain/windrows';

/** Row 3 · W-2027-001 */
export const windrowLabel = ({
  placeName,
  name,
}: Pick<Windrow, 'placeName' | 'name'>): string => `${placeName} · ${name}`;
