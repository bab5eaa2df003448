import {useQuery} from '@tanstack/react-query';
import {useBackend} from '../context/ConnectionContext';
import {useChange} from './useChange';

/** Archived ones included. */
export const useMaterialTypes = () =>
  useQuery({
    queryKey: ['materialTypes'],
    queryFn: useBackend().materialTypes.list,
  });

export const useAddMaterialType = () =>
  useChange(useBackend().materialTypes.add, ['materialTypes']);

export const useChangeMaterialType = () =>
  useChange(useBackend().materialTypes.change, ['materialTypes', 'lots']);
