/** Enough pending lines to keep every engine instance busy, and few enough that Cancel leaves little work. */
const CONCURRENCY = 4;

/** Maps `items` with a limited number of pending operations, and reports the completed fraction after each. */
export async function mapConcurrently<Item, Result>(
  items: Item[],
  operation: (item: Item) => Promise<Result>,
  onProgress: (fraction: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  const pendingEntries = items.entries();
  let completedCount = 0;

  async function processEntries(): Promise<void> {
    for (const [index, item] of pendingEntries) {
      results[index] = await operation(item);
      onProgress(++completedCount / items.length);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, processEntries));
  return results;
}
