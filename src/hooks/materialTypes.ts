import {useQuery} from '@tanstack/react-query';
import {useBackend} from '../context/ConnectionContext';
import {archivedLast} from '../utils/archivedLast';
import {useChange} from './useChange';

/** By name, and then the archived ones. */
export const useMaterialTypes = () =>
  useQuery({
    queryKey: ['materialTypes'],
    queryFn: useBackend().materialTypes.list,
    select: archivedLast,
  });

export const useAddMaterialType = () =>
  useChange(useBackend().materialTypes.add, ['materialTypes']);

export const useChangeMaterialType = () =>
  useChange(useBackend().materialTypes.change, ['materialTypes', 'lots']);
