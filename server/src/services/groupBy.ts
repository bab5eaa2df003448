/** Gives a look-up of the rows that share a key, in their order. Node 20 lacks Map.groupBy. */
export const groupBy = <Row>(rows: Row[], keyOf: (row: Row) => string) => {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row)) ?? [];
    group.push(row);
    groups.set(keyOf(row), group);
  }
  return (key: string): Row[] => groups.get(key) ?? [];
};
