/** For headings and choices: ignores letter case, spaces and punctuation. */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** For record names: keeps punctuation, since `ZXi` and `ZXi+` are two variants. */
export function toNameKey(...parts: string[]): string {
  return parts.map(part => part.toLowerCase().replace(/\s+/g, ' ')).join('\n');
}
