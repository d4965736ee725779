import {expect, it} from 'vitest';
import {
  getCoverPaint,
  getGalleryImageKeys,
} from '../../dev/sample-data/catalogue/modelImages.js';
import {readSampleModels} from '../../dev/sample-data/catalogue/readSampleModels.js';

const models = readSampleModels();

it('gives every model at least five distinct photos', () => {
  const invalidModels = models.filter(
    model => new Set(getGalleryImageKeys(model)).size < 5,
  );

  expect(invalidModels.map(model => model.slug)).toEqual([]);
});

it('gives every variant at least 20 specs', () => {
  const invalidModels = models.filter(model =>
    model.variants.some(({specs}) => Object.values(specs).flat().length < 20),
  );

  expect(invalidModels.map(model => model.slug)).toEqual([]);
});

it('uses the same spec labels for every combustion car', () => {
  const labelLists = models
    .filter(model => model.brand.vehicleType === 'car')
    .flatMap(model => model.variants)
    .filter(variant => variant.fuel !== 'electric')
    .map(({specs}) =>
      Object.values(specs)
        .flat()
        .map(spec => spec.label)
        .join(),
    );

  expect(new Set(labelLists).size).toBe(1);
});

it.each(['car', 'bike'])(
  'never repeats a cover paint on adjacent %s models',
  vehicleType => {
    const list = models.filter(
      model =>
        model.brand.vehicleType === vehicleType &&
        model.status !== 'discontinued',
    );

    const invalidModels = list
      .slice(1)
      .filter(
        (model, index) => getCoverPaint(model) === getCoverPaint(list[index]),
      );

    expect(invalidModels.map(model => model.slug)).toEqual([]);
  },
);
