import {useQuery} from '@tanstack/react-query';
import {v4 as uuid} from 'uuid';
import {useBackend} from '../context/ConnectionContext';
import {Refused} from '../services/backend/failures';
import {readStored, writeStored} from '../services/storage';
import {useOwner} from './useOwner';

export type SlipType = 'intakeSlip' | 'deliverySlip';

const nullIfNotFound = (error: unknown) => {
  if (error instanceof Refused && error.code === 'notFound') {
    return null;
  }
  throw error;
};

/**
 * The id of the next intake or delivery, which is its slip's too. Once it is
 * sent, the phone holds it until the user has seen that slip, so that starting
 * again after a lost reply cannot take a second number unnoticed.
 */
export const useNextSlip = (type: SlipType) => {
  const backend = useBackend();
  const key = `heldSlipId/${useOwner()}/${type}`;
  const query = useQuery({
    queryKey: ['nextSlip', type],
    queryFn: async () => {
      const id = await readStored<string>(key);
      return id
        ? {id, issued: await backend.documents.get(id).catch(nullIfNotFound)}
        : {id: uuid(), issued: null};
    },
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    query,
    hold: (id: string) => writeStored(key, id),
    release: () => writeStored(key, null),
  };
};
