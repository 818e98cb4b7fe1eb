/** Keeps each statement far below the statement timeout, however long the history is. */
export const ROWS_PER_STATEMENT = 500;

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** The ids of `rows`, in one batch for each statement. */
export function splitIntoIdBatches(rows: { id: string }[]): string[][] {
  const ids = rows.map(({ id }) => id);
  return splitIntoBatches(ids, ROWS_PER_STATEMENT);
}
