import type { TemplateResponse } from '@/api/generated';
import { matchesSearch } from '@/lib/text';

/** Returns the templates whose name contains `search`, then those whose text does. */
export function searchTemplates(
  templates: readonly TemplateResponse[],
  search: string,
): TemplateResponse[] {
  const isMatch = (text: string) => matchesSearch(text, search);
  return [
    ...templates.filter(({ name }) => isMatch(name)),
    ...templates.filter(({ name, body }) => !isMatch(name) && isMatch(body)),
  ];
}
