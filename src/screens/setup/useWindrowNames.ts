import {useOverview} from '../../hooks/windrows';

/** The name of each place's active windrow, by the place's id. */
export const useWindrowNames = () => {
  const {data: places = []} = useOverview();
  return new Map(places.map(({place, windrow}) => [place.id, windrow?.name]));
};
