import { normalizeText } from '@/lib/text';

// Leaves room for the match on a narrow screen.
const LEADING_CHARACTER_COUNT = 20;

export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

/** Splits `text` around the first match of `search`, ignoring case and accents. */
export function buildExcerpt(text: string, search: string): Excerpt {
  const characters = [...text.replace(/\s/g, ' ')];
  const normalizedCharacters = characters.map(normalizeText);
  const normalizedSearch = normalizeText(search);
  const matchOffset = normalizedCharacters.join('').indexOf(normalizedSearch);
  // The server's collation equates more letters than `normalizeText` does, such as ø and o.
  if (matchOffset === -1 || normalizedSearch === '')
    return { before: '', match: '', after: characters.join('') };

  // The index in `characters` of each code unit of the normalized text.
  const characterIndexes = normalizedCharacters.flatMap(({ length }, index) =>
    Array<number>(length).fill(index),
  );
  const startIndex = characterIndexes[matchOffset];
  const endIndex = characterIndexes[matchOffset + normalizedSearch.length] ?? characters.length;
  return {
    before: shortenStart(characters.slice(0, startIndex)),
    match: characters.slice(startIndex, endIndex).join(''),
    after: characters.slice(endIndex).join(''),
  };
}

function shortenStart(characters: string[]): string {
  if (characters.length <= LEADING_CHARACTER_COUNT) return characters.join('');
  const suffix = characters.slice(-LEADING_CHARACTER_COUNT).join('');
  return `…${suffix.replace(/^\S* /, '')}`;
}
