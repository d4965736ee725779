import {toAsciiDigits} from '../toAsciiDigits.js';

const YEAR_PATTERN = /^(19[89]|20\d)\d$/;
const MAX_WORD_COUNT = 12;

export interface SearchText {
  /** Without the year. */
  words: string[];
  year: number | undefined;
}

/** Separates a model year from the other words. A year alone stays a word. */
export function parseSearchText(text: string): SearchText {
  const allWords = splitWords(text).slice(0, MAX_WORD_COUNT);
  const words = allWords.filter(word => !YEAR_PATTERN.test(word));
  const year = allWords.find(word => YEAR_PATTERN.test(word));
  return year && words.length > 0
    ? {words, year: Number(year)}
    : {words: allWords, year: undefined};
}

/** Returns lower-case words with ASCII digits and no punctuation. */
export function splitWords(text: string): string[] {
  return (
    toAsciiDigits(text)
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? []
  );
}
