import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';

import type { TemplateScope } from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { IconButton } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { EmptyState } from '@/components/ui/placeholders';

import { templatesQuery } from './queries';
import { TemplateSections } from './TemplateSections';

/** With the route parameter `scope`, lists and creates only templates of that scope. */
export function TemplatesScreen() {
  const { scope } = useLocalSearchParams<{ scope?: TemplateScope }>();
  const query = useQuery({
    ...templatesQuery,
    select: (templates) => templates.filter((template) => !scope || template.scope === scope),
  });
  const openNewTemplate = () => router.push({ pathname: '/templates/new', params: { scope } });
  const addButton = (
    <IconButton icon={Plus} label="New template" variant="primary" onPress={openNewTemplate} />
  );
  return (
    <ScrollScreen header={<StackHeader title="Templates" actions={addButton} />}>
      <QueryContent query={query}>
        {(templates) =>
          templates.length === 0 ? (
            <EmptyState
              icon={FileText}
              title="No templates yet"
              description="Save the messages you send often, then type / in any conversation."
              action={{ label: 'Write a template', onPress: openNewTemplate }}
            />
          ) : (
            <TemplateSections
              templates={templates}
              hasChevrons
              onPress={({ id }) =>
                router.push({ pathname: '/templates/[templateId]', params: { templateId: id } })
              }
            />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}
