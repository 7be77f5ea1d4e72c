import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import type { BusinessHours, TeamResponse } from '@/api/generated';
import { ScrollScreen } from '@/components/common/Screen';
import { useFormExit } from '@/components/common/useFormExit';
import { Button } from '@/components/ui/Button';
import { Section, SectionRow, SwitchRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toasts';
import { pickTimezone } from '@/features/account/pickTimezone';
import { formatTimezone } from '@/features/account/timezones';

import { WeekSection } from './WeekSection';

interface HoursValues {
  businessHours: BusinessHours;
  timezone: string;
  followsTeam: boolean;
}

interface HoursFormProps {
  header: ReactNode;
  description: string;
  initialValues: HoursValues;
  /** Given for a user's own hours, which can follow this team's. */
  team?: TeamResponse;
  timezoneFooter: string;
  saveHours(values: HoursValues): Promise<unknown>;
}

export function HoursForm({
  header,
  description,
  initialValues,
  team,
  timezoneFooter,
  saveHours,
}: HoursFormProps) {
  const [changes, setChanges] = useState<Partial<HoursValues>>({});
  const values = { ...initialValues, ...changes };
  const changeValues = (newChanges: Partial<HoursValues>) =>
    setChanges({ ...changes, ...newChanges });
  const saving = useMutation({ mutationFn: saveHours, onSuccess: () => showToast('Hours saved') });
  const isDirty = JSON.stringify(values) !== JSON.stringify(initialValues);
  useFormExit({ isDirty, isFinished: saving.isSuccess });

  async function changeTimezone() {
    const timezone = await pickTimezone(values.timezone);
    if (timezone) changeValues({ timezone });
  }

  const saveButton = (
    <Button label="Save" isBusy={saving.isPending} onPress={() => saving.mutate(values)} />
  );
  return (
    <ScrollScreen header={header} actions={saveButton}>
      <Text variant="secondary" color="textSecondary">
        {description}
      </Text>
      {team && (
        <Section>
          <SwitchRow
            label="Use the team’s hours"
            isOn={values.followsTeam}
            onChange={(followsTeam) => changeValues({ followsTeam })}
          />
        </Section>
      )}
      {team && values.followsTeam ? (
        <WeekSection
          title="Team hours"
          footer={`Time zone: ${formatTimezone(team.timezone)}. An admin sets these.`}
          hours={team.businessHours}
        />
      ) : (
        <WeekSection
          title="Weekly hours"
          footer="A day can have several ranges, and the last can run past midnight."
          hours={values.businessHours}
          onChange={(businessHours) => changeValues({ businessHours })}
        />
      )}
      <Section footer={timezoneFooter}>
        <SectionRow
          label="Time zone"
          value={formatTimezone(values.timezone)}
          onPress={changeTimezone}
        />
      </Section>
    </ScrollScreen>
  );
}
