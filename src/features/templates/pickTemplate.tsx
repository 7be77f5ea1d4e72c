import { useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TemplateResponse } from '@/api/generated';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { Button } from '@/components/ui/Button';
import { showDialog } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/placeholders';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/theme/tokens';

import { templatesQuery } from './queries';
import { promptNewTemplate } from './templateCreation';
import { searchTemplates } from './templateSearch';
import { TemplateSections } from './TemplateSections';
import type { VariableValues } from './variables';

const MIN_SEARCHABLE_COUNT = 6;

interface PickerOptions {
  /** Shown in place of the variables. */
  values?: VariableValues;
  /** Lists only the templates that the chat network has approved. */
  requiresApproval?: boolean;
}

type PickerResult = TemplateResponse | 'create';

/** Opens the template picker. Resolves to the chosen or newly written template, or undefined. */
export async function pickTemplate(
  options: PickerOptions = {},
): Promise<TemplateResponse | undefined> {
  const title = options.requiresApproval ? 'Approved templates' : 'Templates';
  const result = await showDialog<PickerResult>(title, (close) => (
    <TemplatePicker {...options} onClose={close} />
  ));
  return result === 'create' ? promptNewTemplate() : result;
}

function TemplatePicker({
  values,
  requiresApproval,
  onClose,
}: PickerOptions & { onClose(result: PickerResult): void }) {
  const query = useQuery(templatesQuery);
  const [search, setSearch] = useState('');
  if (!query.data) return <QueryPlaceholder query={query} />;
  const templates = query.data.filter(({ approvedName }) => approvedName || !requiresApproval);
  const matches = searchTemplates(templates, search);
  return (
    <>
      {templates.length >= MIN_SEARCHABLE_COUNT && (
        <View style={styles.search}>
          <SearchField placeholder="Search templates" value={search} onChangeText={setSearch} />
        </View>
      )}
      <TemplateSections templates={matches} values={values} onPress={onClose} />
      {matches.length === 0 && (
        <EmptyState
          icon={FileText}
          title={search ? 'No matching templates' : 'No templates yet'}
          description={
            requiresApproval ? 'An admin adds the ones that the chat network approves.' : undefined
          }
        />
      )}
      {!requiresApproval && (
        <Button
          label="New template"
          icon={Plus}
          variant={templates.length === 0 ? 'primary' : 'secondary'}
          onPress={() => onClose('create')}
        />
      )}
    </>
  );
}

// The sheet already has the margin that SearchField brings.
const styles = StyleSheet.create({ search: { marginHorizontal: -spacing.lg } });
