import {
  aCustomer,
  aDeclaredBatch,
  aDelivery,
  aDraftBatch,
  aMaterialType,
  anAdmin,
  anIntake,
  aPlace,
  aReadingSet,
  aSupplier,
  aTurn,
  aWindrow,
  aColleague,
} from '../support/builders';
import {itemsAt} from '../support/caller';
import {reading} from '../support/requests';
import {anInvitedUser} from '../support/visits';

// In the order in which they are made: a record may use the ids above it.
const recordBuilders = {
  invitedUser: ({server, admin}) => anInvitedUser(server, admin),
  place: ({admin}) => aPlace(admin),
  emptyPlace: ({admin}) => aPlace(admin),
  supplier: ({admin}) => aSupplier(admin),
  customer: ({admin}) => aCustomer(admin),
  materialType: ({admin}) => aMaterialType(admin),
  lot: async ({admin}) => (await anIntake(admin)).lot,
  document: async ({admin}) => (await anIntake(admin)).document,
  windrow: ({admin}) => aWindrow(admin),
  newWindrow: ({admin}) => aWindrow(admin),
  entry: ({operator, ids}) => aTurn(operator, {id: ids.windrow}),
  warning: async ({admin, ids}) => {
    await aReadingSet(
      admin,
      {id: ids.windrow},
      {readings: [reading({tempC: 80})]},
    );
    return (await itemsAt(admin, '/warnings'))[0];
  },
  draftBatch: ({admin}) => aDraftBatch(admin),
  batch: ({admin}) => aDeclaredBatch(admin),
  delivery: async ({admin, ids}) =>
    (await aDelivery(admin, {batchId: ids.batch})).delivery,
};

export const recordKinds = Object.keys(recordBuilders);

/** A site with a caller for each role, and in `ids` a record of each kind. */
export const aYard = async server => {
  const admin = await anAdmin(server);
  const callers = {
    admin,
    quality: await aColleague(server, admin, 'quality'),
    operator: await aColleague(server, admin, 'operator'),
  };
  const ids = {};

  const renew = async (kinds = []) => {
    for (const kind of kinds) {
      ids[kind] = (await recordBuilders[kind]({server, ids, ...callers})).id;
    }
  };

  await renew(recordKinds);
  return {...callers, ids, renew};
};
