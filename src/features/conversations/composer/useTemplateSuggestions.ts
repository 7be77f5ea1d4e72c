import { useQuery } from '@tanstack/react-query';

import type { TemplateResponse } from '@/api/generated';
import { templatesQuery } from '@/features/templates/queries';
import { searchTemplates } from '@/features/templates/templateSearch';

const MAX_SUGGESTION_COUNT = 20;

/** Returns the templates that match what follows a leading "/" in `text`. */
export function useTemplateSuggestions(text: string): TemplateResponse[] {
  // Loaded with every conversation, so that the templates are on the phone when it goes offline.
  const { data: templates = [] } = useQuery(templatesQuery);
  if (!text.startsWith('/')) return [];
  return searchTemplates(templates, text.slice(1)).slice(0, MAX_SUGGESTION_COUNT);
}
