export const inBatches = <Item>(items: Item[], size: number): Item[][] => {
  const batches = [];
  for (let start = 0; start < items.length; start += size) {
    batches.push(items.slice(start, start + size));
  }
  return batches;
};
