import BadgeCheck from 'lucide-react-native/icons/badge-check';

import type { TemplateResponse, TemplateScope } from '@/api/generated';
import { Badge } from '@/components/ui/Badge';
import { Section, SectionRow } from '@/components/ui/Section';

import { fillVariables, type VariableValues } from './variables';

const EXCERPT_LENGTH = 110;
const SCOPES: { scope: TemplateScope; title: string }[] = [
  { scope: 'personal', title: 'Your templates' },
  { scope: 'team', title: 'Team templates' },
];

interface TemplateSectionsProps {
  templates: readonly TemplateResponse[];
  /** Shown in place of the variables. */
  values?: VariableValues;
  hasChevrons?: boolean;
  onPress(template: TemplateResponse): void;
}

export function TemplateSections({
  templates,
  values,
  hasChevrons = false,
  onPress,
}: TemplateSectionsProps) {
  return SCOPES.map(({ scope, title }) => {
    const scopeTemplates = templates.filter((template) => template.scope === scope);
    if (scopeTemplates.length === 0) return null;
    return (
      <Section key={scope} title={title}>
        {scopeTemplates.map((template) => (
          <SectionRow
            key={template.id}
            label={template.name}
            description={getExcerpt(values ? fillVariables(template.body, values) : template.body)}
            value={
              template.approvedName ? (
                <Badge icon={BadgeCheck} color="accentSuccess" label="Chat approved" />
              ) : null
            }
            hasChevron={hasChevrons}
            onPress={() => onPress(template)}
          />
        ))}
      </Section>
    );
  });
}

function getExcerpt(body: string): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, EXCERPT_LENGTH).join('') + ellipsis;
}
