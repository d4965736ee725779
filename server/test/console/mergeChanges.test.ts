import {describe, expect, test} from 'vitest';
import {mergeChanges} from '../../console/src/editor/forms/mergeChanges.js';

const base = {name: 'Nexon', pros: ['Safe'], version: 1};

describe('mergeChanges', () => {
  test('keeps changes that the two sides made to different fields', () => {
    const local = {...base, name: 'Nexon EV'};
    const remote = {...base, pros: ['Safe', 'Roomy'], version: 2};

    expect(mergeChanges(base, local, remote)).toEqual({
      mergedValues: {name: 'Nexon EV', pros: ['Safe', 'Roomy'], version: 2},
      conflictingNames: [],
    });
  });

  test('names a field that both sides changed, and keeps the local value', () => {
    const local = {...base, pros: ['Quick']};
    const remote = {...base, pros: ['Roomy']};

    expect(mergeChanges(base, local, remote)).toEqual({
      mergedValues: local,
      conflictingNames: ['pros'],
    });
  });

  test('sees no conflict in the same change on both sides', () => {
    const changed = {...base, name: 'Punch'};

    expect(mergeChanges(base, changed, changed).conflictingNames).toEqual([]);
  });
});
