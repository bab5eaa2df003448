import {and, asc, desc, eq, type SQL, sql} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import type {Page, PageQuery} from '../../../domain/replies';
import {refusal} from '../refusals';
import type {SiteContext} from './context';

export type SiteTable = PgTable & {id: PgColumn; siteId: PgColumn};

/** The row with this id, if it belongs to the caller's site. */
export const ownRow = ({site}: SiteContext, table: SiteTable, id: string) =>
  sql`${table.id} = ${id} and ${table.siteId} = ${site.id}`;

/** Another site's row is as unknown as one that never existed. */
export const found = <Row>([row]: Row[], what: string): Row => {
  if (!row) {
    throw refusal.notFound(what);
  }
  return row;
};

export type Listing = {
  table: SiteTable;
  where?: SQL;
  /** Columns of `table` that together order its rows without a tie. */
  orderBy: PgColumn[];
  descending?: boolean;
};

type Select<Row> = {
  where: (condition: SQL | undefined) => {
    orderBy: (...columns: SQL[]) => {
      limit: (count: number) => PromiseLike<Row[]>;
    };
  };
};

const afterRow = (context: SiteContext, listing: Listing, id: string) => {
  const {table, orderBy, descending} = listing;
  const key = sql.join(orderBy, sql`, `);
  const keyOfRow = sql`select ${key} from ${table} where ${ownRow(context, table, id)}`;
  return descending
    ? sql`(${key}) < (${keyOfRow})`
    : sql`(${key}) > (${keyOfRow})`;
};

/** `rows` holds one more than `limit` if there is another page. The cursor is the last item's id. */
export const pageOf = <Row extends {id: string}>(
  rows: Row[],
  limit: number,
): Page<Row> => {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {items, next: last?.id ?? null};
};

/** One page of the site's rows. It starts after a row, so a deep page costs no more than the first. */
export const selectPage = async <Row extends {id: string}>(
  context: SiteContext,
  select: Select<Row>,
  listing: Listing,
  {cursor, limit}: PageQuery,
): Promise<Page<Row>> => {
  const rows = await select
    .where(
      and(
        eq(listing.table.siteId, context.site.id),
        listing.where,
        cursor ? afterRow(context, listing, cursor) : undefined,
      ),
    )
    .orderBy(...listing.orderBy.map(listing.descending ? desc : asc))
    .limit(limit + 1);
  return pageOf(rows, limit);
};
