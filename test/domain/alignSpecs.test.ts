import {alignSpecs} from '../../src/domain/alignSpecs';

const POWER = {label: 'Power', value: '113', unit: 'bhp'};
const TORQUE = {label: 'Torque', value: '144', unit: 'Nm'};

test('aligns specs by label, whatever their order', () => {
  expect(
    alignSpecs([{Engine: [POWER, TORQUE]}, {Engine: [TORQUE, POWER]}]),
  ).toEqual([
    {
      name: 'Engine',
      rows: [
        {label: 'Power', values: ['113 bhp', '113 bhp'], isDifferent: false},
        {label: 'Torque', values: ['144 Nm', '144 Nm'], isDifferent: false},
      ],
    },
  ]);
});

test('marks a row whose values differ', () => {
  const [{rows}] = alignSpecs([
    {Engine: [POWER]},
    {Engine: [{...POWER, value: '118'}]},
  ]);

  expect(rows[0].isDifferent).toBe(true);
});

test('gives null for a spec that a variant lacks', () => {
  const [{rows}] = alignSpecs([{}, {Engine: [POWER]}]);

  expect(rows).toEqual([
    {label: 'Power', values: [null, '113 bhp'], isDifferent: true},
  ]);
});
