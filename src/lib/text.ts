const TITLE_OR_SUFFIX = /^(dr|mr|mrs|ms|prof|rev)\.?\s|\s(jr|sr|ii|iii|iv)\.?$/gi;

/** "1 message", "2,000 messages" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** "Tom", "Tom and Linda", "Tom, Linda and Sam" */
export function joinNames(names: readonly string[]): string {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

export function getInitials(name: string): string {
  const words = name.replace(TITLE_OR_SUFFIX, '').split(/\s+/);
  const initials = words.flatMap((word) => [...word].slice(0, 1));
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

/** Counts code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function findLengthError(text: string, maxCharacterCount: number): string | undefined {
  const excessCount = countCharacters(text) - maxCharacterCount;
  return excessCount > 0 ? `Too long by ${formatCount(excessCount, 'character')}.` : undefined;
}

/** Drops case and accents, as the server's searches do. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns whether `text` contains `search`, ignoring case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  return normalizeText(text).includes(normalizeText(search.trim()));
}

/** Returns whether a word of `text` starts with `prefix`, ignoring case and accents. */
export function matchesWordStart(text: string, prefix: string): boolean {
  return normalizeText(` ${text}`).includes(normalizeText(` ${prefix}`));
}
