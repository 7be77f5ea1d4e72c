import { useQuery } from '@tanstack/react-query';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { templatesQuery } from '@/features/templates/queries';
import { searchTemplates } from '@/features/templates/templateSearch';
import { fillVariables } from '@/features/templates/variables';
import { spacing } from '@/theme/tokens';

import type { ClientDraft } from './useClientDraft';

const MAX_SUGGESTION_COUNT = 20;

/** Lists the templates that match what follows a leading "/". */
export function TemplateSuggestions({ draft }: { draft: ClientDraft }) {
  // Loaded with every conversation, so that the templates are on the phone when it goes offline.
  const { data: templates = [] } = useQuery(templatesQuery);
  if (!draft.text.startsWith('/')) return null;
  const matches = searchTemplates(templates, draft.text.slice(1)).slice(0, MAX_SUGGESTION_COUNT);
  if (matches.length === 0) return null;
  return (
    <Card style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.rows}>
        {matches.map((template) => (
          <ListRow
            key={template.id}
            title={template.name}
            description={fillVariables(template.body, draft.values)}
            onPress={() => draft.insertTemplate(template, { start: 0, end: draft.text.length })}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Shrinks, so that the keyboard leaves room for the composer on a small screen.
  card: { flexShrink: 1, maxHeight: 168, padding: 0, marginHorizontal: spacing.md },
  // Hides the last row's separator under the card's edge.
  rows: { marginBottom: -1 },
});
