/** The Devanagari letters that sound like each Latin consonant; `c` stands for "ch". */
const DEVANAGARI_LETTERS = {
  k: 'कख',
  g: 'गघ',
  c: 'चछ',
  j: 'जझ',
  t: 'टठतथ',
  d: 'डढदध',
  n: 'नणङञ\u0901\u0902',
  p: 'प',
  f: 'फ',
  b: 'बभ',
  m: 'म',
  r: 'रऋ\u0943',
  l: 'ल',
  v: 'व',
  s: 'सशष',
  h: 'ह',
};

const CONSONANTS_BY_LETTER = new Map(
  Object.entries(DEVANAGARI_LETTERS).flatMap(([consonant, letters]) =>
    [...letters].map(letter => [letter, consonant] as const),
  ),
);

/**
 * The consonant sounds and digits of a lower-case token, which its Latin and Devanagari
 * spellings share: `creta` and `क्रेटा` both give `krt`.
 */
export function toPhoneticKey(token: string): string {
  return token
    .replace(/([a-z])\1/g, '$1')
    .replace(/c(?=[eiy])/g, 's')
    .replace(/ck|c(?!h)|q/g, 'k')
    .replaceAll('ph', 'f')
    .replace(/(?<=[bcdgjkst])h/g, '')
    .replaceAll('x', 'ks')
    .replaceAll('z', 'j')
    .replaceAll('w', 'v')
    .replace(/[aeiouy]/g, '')
    .replace(/[^a-z\d]/g, letter => CONSONANTS_BY_LETTER.get(letter) ?? '');
}
