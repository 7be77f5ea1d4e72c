import type { QueryClient } from '@tanstack/react-query';

import type { TemplateResponse } from '@/api/generated';
import { updateCachedQueries } from '@/sync/cacheUpdates';
import type { SyncModule } from '@/sync/syncEngine';

import { templatesQuery } from './queries';

export const templateSync: SyncModule = {
  handleEvent(event, queryClient) {
    if (event.type === 'template.updated') cacheTemplate(queryClient, event.template);
    if (event.type === 'template.deleted') removeCachedTemplate(queryClient, event.templateId);
  },
};

export function cacheTemplate(queryClient: QueryClient, template: TemplateResponse): void {
  updateCachedQueries<TemplateResponse[]>(queryClient, templatesQuery.queryKey, (templates) => {
    if (templates.some(({ id, version }) => id === template.id && version > template.version))
      return templates;
    return [...templates.filter(({ id }) => id !== template.id), template].sort((first, second) =>
      first.name.localeCompare(second.name),
    );
  });
}

export function removeCachedTemplate(queryClient: QueryClient, templateId: string): void {
  updateCachedQueries<TemplateResponse[]>(queryClient, templatesQuery.queryKey, (templates) =>
    templates.filter(({ id }) => id !== templateId),
  );
}
