import {itemsAt, ok} from './caller';

// Each gives a record as the server has it now.

export const lotNow = (caller, {id}) => ok(caller.get(`/lots/${id}`));

export const stockOf = async (caller, lot) =>
  (await lotNow(caller, lot)).remainingQty;

export const windrowNow = (caller, {id}) => ok(caller.get(`/windrows/${id}`));

export const logOf = (caller, {id}) => itemsAt(caller, `/windrows/${id}/log`);

export const batchNow = (caller, {id}) => ok(caller.get(`/batches/${id}`));

export const documentNow = (caller, {id}) => ok(caller.get(`/documents/${id}`));

export const fileOf = (caller, {fileRef}) => ok(caller.get(fileRef));

/** The numbers in the archive, newest first. */
export const numbersListed = async (caller, query = {}) => {
  const path = `/documents?${new URLSearchParams(query)}`;
  return (await itemsAt(caller, path)).map(document => document.number);
};
