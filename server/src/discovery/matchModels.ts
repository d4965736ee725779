import {distance} from 'fastest-levenshtein';
import {
  splitTokens,
  type ModelIdsByTerm,
  type ModelIndex,
} from './createModelIndex.js';
import {toPhoneticKey} from './toPhoneticKey.js';

const EXACT_SCORE = 3;
const PREFIX_SCORE = 2;
const MISSPELLING_SCORE = 1;

const MIN_MISSPELLING_LENGTH = 4;
/** Among unknown words, a shorter token resembles a name by chance too often. */
const MIN_CORRECTED_LENGTH = 5;
const MIN_DOUBLE_MISSPELLING_LENGTH = 7;

/** A token that names a model even among unknown words, unlike `r` or `350`. */
const DISTINCTIVE_TOKEN_PATTERN = /^\D{3,}$/;

const DEVANAGARI_PATTERN = /\p{Script=Devanagari}/u;
const MIN_PHONETIC_KEY_LENGTH = 2;

/** Common words of a Hindi query that sound like a name: कीमत (price) like Comet. */
const HINDI_STOP_WORDS = new Set(['कीमत', 'कार', 'बाइक', 'दाम', 'वाली']);

type ScoresByModelId = Map<string, number>;
type TermScorer = (token: string, term: string) => number;

/**
 * Returns the ids of the best matches for `words`. A fuel or a vehicle type narrows
 * them (`electric scooter`), unless that would leave none (`diesel swift`).
 */
export function matchModels(index: ModelIndex, words: string[]): string[] {
  const {modelIdsByCategory} = index;
  const categories = words.flatMap(word => {
    const modelIds = modelIdsByCategory.get(word);
    return modelIds ? [new Set(modelIds)] : [];
  });
  const nameWords = words.filter(word => !modelIdsByCategory.has(word));
  const matchedIds =
    nameWords.length > 0
      ? matchNames(index, nameWords)
      : [...(categories[0] ?? [])];
  const narrowedIds = matchedIds.filter(id =>
    categories.every(modelIds => modelIds.has(id)),
  );
  return narrowedIds.length > 0 ? narrowedIds : matchedIds;
}

/** Names are stored in Latin letters, so Devanagari is matched by sound. */
function matchNames(index: ModelIndex, words: string[]): string[] {
  const tokens = splitTokens(words);
  if (!tokens.some(token => DEVANAGARI_PATTERN.test(token))) {
    return matchTokens(index.modelIdsByTerm, tokens);
  }
  const phoneticKeys = tokens
    .filter(token => !HINDI_STOP_WORDS.has(token))
    .map(toPhoneticKey)
    .filter(key => key.length >= MIN_PHONETIC_KEY_LENGTH);
  return matchTokens(index.modelIdsByPhoneticKey, phoneticKeys);
}

/**
 * Tries every token as typed, then as misspelled, then the tokens joined (`bale no`),
 * then only those that are known, as typed (`swift vxi price`) and as corrected
 * (`swfit vxi`).
 */
function matchTokens(index: ModelIdsByTerm, tokens: string[]): string[] {
  const joinedTokens = tokens.length > 1 ? [tokens.join('')] : [];
  const attempts = [
    () => scoreEveryToken(index, tokens, scorePrefix),
    () => scoreEveryToken(index, tokens, scorePrefixOrMisspelling),
    () => scoreEveryToken(index, joinedTokens, scorePrefixOrMisspelling),
    () => scoreKnownTokens(index, tokens),
    () =>
      scoreKnownTokens(
        index,
        tokens.map(token => correctSpelling(index, token)),
      ),
  ];
  for (const scoreModels of attempts) {
    const scores = scoreModels();
    if (scores.size > 0) {
      const bestScore = Math.max(...scores.values());
      return [...scores.keys()].filter(id => scores.get(id) === bestScore);
    }
  }
  return [];
}

function scoreEveryToken(
  index: ModelIdsByTerm,
  tokens: string[],
  scoreTerm: TermScorer,
): ScoresByModelId {
  const tokenScores = tokens.map(token => scoreToken(index, token, scoreTerm));
  const modelIds = [...(tokenScores[0]?.keys() ?? [])].filter(id =>
    tokenScores.every(scores => scores.has(id)),
  );
  return new Map(
    modelIds.map(id => [
      id,
      tokenScores.reduce((sum, scores) => sum + (scores.get(id) ?? 0), 0),
    ]),
  );
}

/** Scores a model by how many of `tokens` it has exactly. */
function scoreKnownTokens(
  index: ModelIdsByTerm,
  tokens: string[],
): ScoresByModelId {
  const findModelIds = (token: string): string[] => index.get(token) ?? [];
  const joinedPairs = tokens
    .slice(1)
    .map((token, pairIndex) => `${tokens[pairIndex]}${token}`);
  const candidateIds = new Set(
    [
      ...tokens.filter(token => DISTINCTIVE_TOKEN_PATTERN.test(token)),
      ...joinedPairs,
    ].flatMap(findModelIds),
  );
  const scores: ScoresByModelId = new Map();
  for (const id of tokens.flatMap(findModelIds)) {
    if (candidateIds.has(id)) {
      scores.set(id, (scores.get(id) ?? 0) + 1);
    }
  }
  return scores;
}

/** Keeps the first letter, so that `weather` does not become `ather`. */
function correctSpelling(index: ModelIdsByTerm, token: string): string {
  if (token.length < MIN_CORRECTED_LENGTH) {
    return token;
  }
  return (
    [...index.keys()].find(
      term => term[0] === token[0] && isMisspelling(token, term),
    ) ?? token
  );
}

function scoreToken(
  index: ModelIdsByTerm,
  token: string,
  scoreTerm: TermScorer,
): ScoresByModelId {
  const scores: ScoresByModelId = new Map();
  for (const term of index.keys()) {
    const score = scoreTerm(token, term);
    if (score === 0) {
      continue;
    }
    for (const id of index.get(term) ?? []) {
      scores.set(id, Math.max(score, scores.get(id) ?? 0));
    }
  }
  return scores;
}

function scorePrefix(token: string, term: string): number {
  if (!term.startsWith(token)) {
    return 0;
  }
  return term === token ? EXACT_SCORE : PREFIX_SCORE;
}

function scorePrefixOrMisspelling(token: string, term: string): number {
  return (
    scorePrefix(token, term) ||
    (isMisspelling(token, term) ? MISSPELLING_SCORE : 0)
  );
}

/** Allows one edit or two swapped letters; in a long token, any two edits. */
function isMisspelling(token: string, term: string): boolean {
  if (
    Math.min(token.length, term.length) < MIN_MISSPELLING_LENGTH ||
    Math.abs(token.length - term.length) > 2 ||
    /\d/.test(token)
  ) {
    return false;
  }
  const editCount = distance(token, term);
  return (
    editCount === 1 ||
    (editCount === 2 &&
      (token.length >= MIN_DOUBLE_MISSPELLING_LENGTH ||
        sortLetters(token) === sortLetters(term)))
  );
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}
