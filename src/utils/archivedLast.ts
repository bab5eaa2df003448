export const archivedLast = <Item extends {archived: boolean}>(
  items: Item[],
): Item[] => [
  ...items.filter(item => !item.archived),
  ...items.filter(item => item.archived),
];
