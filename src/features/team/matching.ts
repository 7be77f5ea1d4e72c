/** Returns whether `name` contains `search`, ignoring case and accents as the server does. */
export function matchesSearch(name: string, search: string): boolean {
  return normalizeText(name).includes(normalizeText(search.trim()));
}

/** Returns whether a word of `name` starts with `prefix`, ignoring case and accents. */
export function matchesWordStart(name: string, prefix: string): boolean {
  return normalizeText(` ${name}`).includes(normalizeText(` ${prefix}`));
}

export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
