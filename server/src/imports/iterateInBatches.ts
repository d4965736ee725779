import {setImmediate} from 'node:timers/promises';

const BATCH_SIZE = 200;

/** Frees the event loop between batches, so that a long import holds up no request. */
export async function* iterateInBatches<Item>(
  items: Iterable<Item>,
): AsyncGenerator<Item> {
  let itemCount = 0;
  for (const item of items) {
    yield item;
    itemCount += 1;
    if (itemCount % BATCH_SIZE === 0) {
      await setImmediate();
    }
  }
}
