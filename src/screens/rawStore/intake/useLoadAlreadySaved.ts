import {useFetchLot} from '../../../hooks/lots';
import {useAlreadySaved} from '../../documents/issuing/useAlreadySaved';
import {loadFacts} from '../loadFacts';

export const useLoadAlreadySaved = (lotId: string) => {
  const fetchLot = useFetchLot();
  return useAlreadySaved(async () => {
    const lot = await fetchLot(lotId);
    return {
      number: lot.slipNumber,
      facts: [['Description', lot.description], ...loadFacts(lot)],
    };
  });
};
