/** The number of rows or records that one JavaScript task handles on a slow phone. */
export const ROWS_PER_TASK = 100;

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize = ROWS_PER_TASK): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
