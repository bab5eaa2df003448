import type {Page} from '../../../domain/replies';

// The archive grows only at its newest end, so older rows need fetching only once.

/** Puts a fresh first page on top. If it does not reach the listed rows, the list starts again from it. */
export const withNewest = <Item extends {id: string}>(
  listed: Page<Item> | undefined,
  newest: Page<Item>,
): Page<Item> => {
  const lastId = newest.items.at(-1)?.id;
  const seam = listed?.items.findIndex(({id}) => id === lastId) ?? -1;
  return listed && seam >= 0
    ? {...listed, items: newest.items.concat(listed.items.slice(seam + 1))}
    : newest;
};

/** Adds the page that follows `cursor`, unless the list no longer ends there. */
export const withOlder = <Item>(
  listed: Page<Item> | undefined,
  cursor: string,
  older: Page<Item>,
): Page<Item> | undefined =>
  listed?.next === cursor
    ? {...older, items: listed.items.concat(older.items)}
    : listed;
