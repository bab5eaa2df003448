import {waterRequest} from '../../server/__tests__/support/requests';
import {storedEntriesOf} from '../../src/services/outbox/storedEntries';
import {ownerOf} from '../../src/services/storedSession';

/** Leaves an entry in the outbox of a phone whose app is not yet open. */
export const storeOn = ({phone, admin, windrow}, entry) =>
  storedEntriesOf(
    ownerOf({serverUrl: phone.network.url, userId: admin.user.id}),
  ).write([
    {
      windrowId: windrow.id,
      windrowLabel: 'Row 1 · W-1',
      content: waterRequest(),
      order: 1,
      failure: null,
      ...entry,
    },
  ]);
