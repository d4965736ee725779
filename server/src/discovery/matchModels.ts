import {distance} from 'fastest-levenshtein';
import {splitTokens, type ModelIndex} from './createModelIndex.js';

const EXACT_SCORE = 3;
const PREFIX_SCORE = 2;
const MISSPELLING_SCORE = 1;

const MIN_MISSPELLING_LENGTH = 4;
const MIN_DOUBLE_MISSPELLING_LENGTH = 7;

/** A token that names a model even among unknown words, unlike `r` or `350`. */
const DISTINCTIVE_TOKEN_PATTERN = /^\D{3,}$/;

type ScoresByModelId = Map<string, number>;

/**
 * Returns the ids of the best matches for `words`. It tries every word, then the words
 * joined (`bale no`), then only those that are spelled exactly (`swift vxi price`).
 */
export function matchModels(index: ModelIndex, words: string[]): string[] {
  const tokens = splitTokens(words);
  const attempts = [
    () => scoreEveryToken(index, tokens),
    () => scoreEveryToken(index, tokens.length > 1 ? [tokens.join('')] : []),
    () => scoreKnownTokens(index, tokens),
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

function scoreEveryToken(index: ModelIndex, tokens: string[]): ScoresByModelId {
  const tokenScores = tokens.map(token => scoreToken(index, token));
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
  {modelIdsByTerm}: ModelIndex,
  tokens: string[],
): ScoresByModelId {
  const findModelIds = (token: string): string[] =>
    modelIdsByTerm.get(token) ?? [];
  const joinedPairs = tokens
    .slice(1)
    .map((token, index) => `${tokens[index]}${token}`);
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

function scoreToken(index: ModelIndex, token: string): ScoresByModelId {
  const scores: ScoresByModelId = new Map();
  for (const [term, modelIds] of index.modelIdsByTerm) {
    const score = scoreTerm(token, term);
    if (score === 0) {
      continue;
    }
    for (const id of modelIds) {
      scores.set(id, Math.max(score, scores.get(id) ?? 0));
    }
  }
  return scores;
}

function scoreTerm(token: string, term: string): number {
  if (term.startsWith(token)) {
    return term === token ? EXACT_SCORE : PREFIX_SCORE;
  }
  return isMisspelling(token, term) ? MISSPELLING_SCORE : 0;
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
