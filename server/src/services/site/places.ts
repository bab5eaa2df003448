import {and, eq, isNull, max, not, sql} from 'drizzle-orm';
import type {NewPlace, Place, PlaceChange} from '../../../../domain/places';
import type {Page, PageQuery} from '../../../../domain/replies';
import {places} from '../../db/schema/siteLists';
import {windrows} from '../../db/schema/windrows';
import {transact} from '../../db/transact';
import {refusal} from '../../refusals';
import type {SiteContext} from '../context';
import {type Saved, saveOnce} from '../saveOnce';
import {found, ownRow, selectPage} from '../siteRows';
import {lockSite} from './sites';

const selectPlaces = ({db}: SiteContext) =>
  db
    .select({
      id: places.id,
      name: places.name,
      sortOrder: places.sortOrder,
      archived: places.archived,
    })
    .from(places);

export const listPlaces = (
  context: SiteContext,
  page: PageQuery,
  {withArchived}: {withArchived: boolean},
): Promise<Page<Place>> =>
  selectPage(
    context,
    selectPlaces(context),
    {
      table: places,
      where: withArchived ? undefined : not(places.archived),
      orderBy: [places.sortOrder],
    },
    page,
  );

const selectPlace = (context: SiteContext, id: string) =>
  selectPlaces(context).where(ownRow(context, places, id));

const getPlace = async (context: SiteContext, id: string) =>
  found(await selectPlace(context, id), 'place');

/** Locks a place, so that it stays empty until the transaction ends. */
export const lockEmptyPlace = async (
  tx: SiteContext,
  id: string,
): Promise<Place> => {
  const place = found(await selectPlace(tx, id).for('no key update'), 'place');
  const [occupant] = await tx.db
    .select({name: windrows.name})
    .from(windrows)
    .where(
      and(
        eq(windrows.siteId, tx.site.id),
        eq(windrows.placeId, id),
        isNull(windrows.closedAt),
      ),
    );
  if (occupant) {
    throw refusal.placeOccupied(occupant.name);
  }
  return place;
};

export const addPlace = (
  context: SiteContext,
  place: NewPlace,
): Promise<Saved<Place>> =>
  saveOnce(context, {
    table: places,
    request: place,
    save: fingerprint =>
      transact(context, async tx => {
        await lockSite(tx);
        const [last] = await tx.db
          .select({sortOrder: max(places.sortOrder)})
          .from(places)
          .where(eq(places.siteId, tx.site.id));
        await tx.db.insert(places).values({
          ...place,
          siteId: tx.site.id,
          nameKey: place.name.toLowerCase(),
          sortOrder: (last?.sortOrder ?? 0) + 1,
          fingerprint,
        });
        return getPlace(tx, place.id);
      }),
    load: () => getPlace(context, place.id),
    nameOf: ({name}) => name,
  });

export const changePlace = (
  context: SiteContext,
  id: string,
  change: PlaceChange,
): Promise<Place> =>
  transact(context, async tx => {
    if (change.archived) {
      await lockEmptyPlace(tx, id);
    }
    await tx.db
      .update(places)
      .set({...change, nameKey: change.name?.toLowerCase()})
      .where(ownRow(tx, places, id));
    return getPlace(tx, id);
  });

export const orderPlaces = (context: SiteContext, ids: string[]) =>
  transact(context, async tx => {
    await lockSite(tx);
    const ofSite = eq(places.siteId, tx.site.id);
    const current = await selectPlaces(tx)
      .where(ofSite)
      .orderBy(places.sortOrder);
    const order = [...new Set([...ids, ...current.map(place => place.id)])];
    if (order.length > current.length) {
      throw refusal.notFound('place');
    }
    await tx.db
      .update(places)
      .set({
        sortOrder: sql`array_position(${sql.param(order)}::uuid[], ${places.id})`,
      })
      .where(ofSite);
  });
