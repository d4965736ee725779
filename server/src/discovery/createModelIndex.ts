import {splitWords} from './parseSearchText.js';
import {toPhoneticKey} from './toPhoneticKey.js';

/** Enough for `royalenfield`, `wagonr` and `xuv3xo`. */
const MAX_JOINED_TOKEN_COUNT = 3;

export interface IndexedModel {
  id: string;
  brandName: string;
  name: string;
  bodyType: string;
  vehicleType: string;
  fuels: string[];
}

export type ModelIdsByTerm = Map<string, string[]>;

export interface ModelIndex {
  modelIdsByTerm: ModelIdsByTerm;
  modelIdsByPhoneticKey: ModelIdsByTerm;
  /** By fuel, and by vehicle type in the singular and the plural. */
  modelIdsByCategory: ModelIdsByTerm;
  brandWords: Set<string>;
}

export function createModelIndex(models: IndexedModel[]): ModelIndex {
  return {
    modelIdsByTerm: groupModelIds(models, listModelTerms),
    modelIdsByPhoneticKey: groupModelIds(models, model =>
      listModelTerms(model).map(toPhoneticKey),
    ),
    modelIdsByCategory: groupModelIds(models, ({fuels, vehicleType}) => [
      ...fuels,
      vehicleType,
      `${vehicleType}s`,
    ]),
    brandWords: new Set(models.flatMap(model => splitWords(model.brandName))),
  };
}

function groupModelIds(
  models: IndexedModel[],
  listKeys: (model: IndexedModel) => string[],
): ModelIdsByTerm {
  const modelIdsByKey: ModelIdsByTerm = new Map();
  for (const model of models) {
    for (const key of new Set(listKeys(model))) {
      const modelIds = modelIdsByKey.get(key) ?? [];
      modelIds.push(model.id);
      modelIdsByKey.set(key, modelIds);
    }
  }
  return modelIdsByKey;
}

/** Drops accents and splits between letters and digits: `xuv700` is `xuv`, `700`. */
export function splitTokens(words: string[]): string[] {
  return words.flatMap(
    word =>
      word
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .match(/\d+|\D+/g) ?? [],
  );
}

function listModelTerms({brandName, name, bodyType}: IndexedModel): string[] {
  return [brandName, name, bodyType].flatMap(listTerms);
}

/** Each token of `name`, and each run of adjacent tokens joined. */
function listTerms(name: string): string[] {
  const tokens = splitTokens(splitWords(name));
  return tokens.flatMap((_token, startIndex) =>
    tokens
      .slice(startIndex, startIndex + MAX_JOINED_TOKEN_COUNT)
      .map((_, lastIndex, run) => run.slice(0, lastIndex + 1).join('')),
  );
}
