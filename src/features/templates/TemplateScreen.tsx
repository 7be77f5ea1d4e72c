import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import type { TemplateResponse, TemplateScope } from '@/api/generated';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { Banner } from '@/components/ui/Banner';
import { StackHeader } from '@/components/ui/headers';
import { EmptyState } from '@/components/ui/placeholders';
import { currentUserQuery } from '@/features/account/queries';

import { templatesQuery } from './queries';
import { SendToContactsButton } from './SendToContactsButton';
import { useSetCreatedTemplate } from './templateCreation';
import { TemplateForm } from './TemplateForm';
import { TemplatePreview } from './TemplatePreview';

export function NewTemplateScreen() {
  const isAdmin = useQuery(currentUserQuery).data?.role === 'admin';
  const { scope } = useLocalSearchParams<{ scope?: TemplateScope }>();
  return (
    <TemplateForm
      isAdmin={isAdmin}
      isInitiallyShared={isAdmin && scope === 'team'}
      onSaved={useSetCreatedTemplate()}
    />
  );
}

export function TemplateScreen({ templateId }: { templateId: string }) {
  const query = useQuery(templatesQuery);
  const isAdmin = useQuery(currentUserQuery).data?.role === 'admin';
  // Kept once loaded, so that a deletion does not unmount the form with its edits.
  const [template, setTemplate] = useState<TemplateResponse>();
  const cachedTemplate = query.data?.find(({ id }) => id === templateId);
  if (cachedTemplate && cachedTemplate !== template) setTemplate(cachedTemplate);

  if (!template) {
    return (
      <ScrollScreen header={<StackHeader title="Template" />}>
        {query.data ? (
          <EmptyState icon={FileText} title="This template was deleted" />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScrollScreen>
    );
  }
  if (template.scope === 'team' && !isAdmin) {
    const sendButton = <SendToContactsButton templateId={templateId} />;
    return (
      <ScrollScreen header={<StackHeader title={template.name} actions={sendButton} />}>
        <Banner icon={Lock} color="textSecondary" title="Only admins can edit team templates." />
        <TemplatePreview body={template.body} />
      </ScrollScreen>
    );
  }
  return <TemplateForm template={template} isAdmin={isAdmin} />;
}
