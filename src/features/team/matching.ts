/** Returns whether `name` contains `search`, ignoring case and accents as the server does. */
export function matchesSearch(name: string, search: string): boolean {
  return normalizeText(name).includes(normalizeText(search.trim()));
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
