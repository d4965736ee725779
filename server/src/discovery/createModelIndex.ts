import {splitWords} from './parseSearchText.js';

/** Enough for `royalenfield`, `wagonr` and `xuv3xo`. */
const MAX_JOINED_TOKEN_COUNT = 3;

export interface IndexedModel {
  id: string;
  brandName: string;
  name: string;
  bodyType: string;
}

export interface ModelIndex {
  modelIdsByTerm: Map<string, string[]>;
  brandWords: Set<string>;
}

export function createModelIndex(models: IndexedModel[]): ModelIndex {
  const modelIdsByTerm = new Map<string, string[]>();
  for (const {id, brandName, name, bodyType} of models) {
    const terms = [brandName, name, bodyType].flatMap(listTerms);
    for (const term of new Set(terms)) {
      const modelIds = modelIdsByTerm.get(term) ?? [];
      modelIds.push(id);
      modelIdsByTerm.set(term, modelIds);
    }
  }
  return {
    modelIdsByTerm,
    brandWords: new Set(models.flatMap(model => splitWords(model.brandName))),
  };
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

/** Each token of `name`, and each run of adjacent tokens joined. */
function listTerms(name: string): string[] {
  const tokens = splitTokens(splitWords(name));
  return tokens.flatMap((_token, startIndex) =>
    tokens
      .slice(startIndex, startIndex + MAX_JOINED_TOKEN_COUNT)
      .map((_, lastIndex, run) => run.slice(0, lastIndex + 1).join('')),
  );
}
