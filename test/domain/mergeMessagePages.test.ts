import fc from 'fast-check';
import {mergeMessagePages} from '../../src/domain/mergeMessagePages';

/** The newest `pageSize` of `totalCount` messages, as the server pages them. */
function buildNewestPage(totalCount: number, pageSize: number) {
  const itemCount = Math.min(totalCount, pageSize);
  return {
    items: Array.from({length: itemCount}, (_, index) => ({
      id: String(totalCount - index),
    })),
    nextCursor: itemCount < totalCount ? `${totalCount - itemCount + 1}` : null,
  };
}

test('keeps loaded messages that the newest page no longer holds', () => {
  const merged = mergeMessagePages(
    buildNewestPage(5, 5),
    buildNewestPage(6, 3),
  );

  expect(merged).toEqual(buildNewestPage(6, 6));
});

test('drops a deleted message', () => {
  const newest = {items: [{id: '3'}, {id: '2'}], nextCursor: null};

  expect(mergeMessagePages(buildNewestPage(3, 3), newest)).toEqual(newest);
});

test('never leaves a gap, a repeat or a wrong cursor', () => {
  const count = fc.integer({min: 1, max: 30});
  fc.assert(
    fc.property(count, count, fc.nat(30), (total, loadedCount, addedCount) => {
      const merged = mergeMessagePages(
        buildNewestPage(total, loadedCount),
        buildNewestPage(total + addedCount, 10),
      );

      expect(merged).toEqual(
        buildNewestPage(total + addedCount, merged.items.length),
      );
    }),
    {seed: 20270110},
  );
});
