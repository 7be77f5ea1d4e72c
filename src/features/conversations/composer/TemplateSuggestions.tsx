import { ScrollView, StyleSheet } from 'react-native';

import type { TemplateResponse } from '@/api/generated';
import { Card } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { fillVariables } from '@/features/templates/variables';
import { spacing } from '@/theme/tokens';

import type { ClientDraft } from './useClientDraft';

interface TemplateSuggestionsProps {
  templates: TemplateResponse[];
  draft: ClientDraft;
}

/** The chosen template replaces the draft's text. */
export function TemplateSuggestions({ templates, draft }: TemplateSuggestionsProps) {
  if (templates.length === 0) return null;
  return (
    <Card style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.rows}>
        {templates.map((template) => (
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
