import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import { useController, type Control } from 'react-hook-form';

import type { AutomationType } from '@/api/generated';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Column } from '@/components/ui/Layout';
import { Section, SectionRow, SwitchRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { FieldError, FormTextField } from '@/components/ui/TextField';
import { currentTeamQuery, currentUserQuery } from '@/features/account/queries';
import { summarizeHours } from '@/features/businessHours/hours';
import { formatTimezone } from '@/features/account/timezones';
import { pickTemplate } from '@/features/templates/pickTemplate';
import { getTimeOfDay, parseTimeOfDay } from '@/lib/timeOfDay';

import type { AutomationValues, ParsedAutomationValues } from './automationSchema';
import { AUTOMATION_LABELS } from './labels';

type AutomationControl = Control<AutomationValues, unknown, ParsedAutomationValues>;

interface AutomationFieldsProps {
  type: AutomationType;
  control: AutomationControl;
  templateName?: string;
}

export function AutomationFields({ type, control, templateName }: AutomationFieldsProps) {
  const enabled = useController({ control, name: 'enabled' });
  const templateId = useController({ control, name: 'templateId' });

  async function chooseTemplate() {
    const template = await pickTemplate();
    if (template) templateId.field.onChange(template.id);
  }

  return (
    <>
      <Column gap="xs">
        <Section>
          <SwitchRow
            icon={AUTOMATION_LABELS[type].icon}
            label={AUTOMATION_LABELS[type].description}
            isOn={enabled.field.value}
            onChange={enabled.field.onChange}
          />
          <SectionRow
            icon={FileText}
            label="Template"
            value={templateName ?? 'Choose'}
            onPress={chooseTemplate}
          />
        </Section>
        <FieldError message={templateId.fieldState.error?.message} />
      </Column>
      {type === 'check_in' && (
        <FormTextField
          control={control}
          name="intervalDays"
          label="Days without contact"
          hint="From 7 to 365. A text or call restarts the count. For someone you haven’t been in touch with yet, it starts when you turn this on."
          inputMode="numeric"
          maxLength={3}
        />
      )}
      {type === 'business_hours_reply' ? <TeamHoursSection /> : <SendTimeField control={control} />}
    </>
  );
}

function SendTimeField({ control }: { control: AutomationControl }) {
  const { field } = useController({ control, name: 'sendTime' });
  const { data: user } = useQuery(currentUserQuery);
  return (
    <Column gap="xs">
      <DateTimeField
        label="Send time"
        mode="time"
        value={parseTimeOfDay(field.value)}
        onChange={(time) => field.onChange(getTimeOfDay(time))}
      />
      {user && (
        <Text variant="caption" color="textSecondary">
          In your time zone, {formatTimezone(user.timezone)}.
        </Text>
      )}
    </Column>
  );
}

function TeamHoursSection() {
  const { data: team } = useQuery(currentTeamQuery);
  const isAdmin = useQuery(currentUserQuery).data?.role === 'admin';
  return (
    <Section footer="A conversation gets at most one reply in 12 hours.">
      <SectionRow
        icon={Clock}
        label="Team hours"
        value={team && summarizeHours(team.businessHours)}
        description={team && formatTimezone(team.timezone)}
        onPress={isAdmin ? () => router.push('/admin/hours') : undefined}
      />
    </Section>
  );
}
