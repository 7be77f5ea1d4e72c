import type { TemplateResponse } from '@/api/generated';

/** Returns the templates whose name contains `search`, then those whose text does. */
export function searchTemplates(
  templates: readonly TemplateResponse[],
  search: string,
): TemplateResponse[] {
  const isMatch = (text: string) => normalizeText(text).includes(normalizeText(search.trim()));
  return [
    ...templates.filter(({ name }) => isMatch(name)),
    ...templates.filter(({ name, body }) => !isMatch(name) && isMatch(body)),
  ];
}

/** Drops case and accents, as the server's searches do. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
