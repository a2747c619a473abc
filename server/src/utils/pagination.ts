export const PAGE_SIZE = 30;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Builds a page from the rows of a query ordered by `sequenceNumber` with limit `PAGE_SIZE + 1`. */
export function createSequencePage<Row extends { sequenceNumber: number }>(rows: Row[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > PAGE_SIZE ? String(lastItem.sequenceNumber) : null,
  };
}
