import {skipToken, useQuery} from '@tanstack/react-query';
import type {IssuedDocument} from '../../domain/documents';
import {useBackend} from '../context/ConnectionContext';
import {useChange} from './useChange';

export const useDocument = (id: string) => {
  const backend = useBackend();
  return useQuery({
    queryKey: ['document', id],
    queryFn: () => backend.documents.get(id),
  });
};

/** Goes by every reply so far, since a document's own record may be older. */
export const useIsVoid = () => {
  const {data: voidedIds = []} = useQuery<string[]>({
    queryKey: ['voidedIds'],
    queryFn: skipToken,
  });
  return ({id, voided}: IssuedDocument) =>
    voided !== null || voidedIds.includes(id);
};

export const useVoidDocument = () =>
  useChange(useBackend().documents.void, [
    'document',
    'lots',
    'lot',
    'batches',
    'batch',
    'deliveries',
  ]);
