import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  saveNotificationPreferences,
  type NotificationKind,
  type NotificationPreferences,
} from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';
import { Section, SwitchRow } from '@/components/ui/Section';

import { NotificationReminder } from './NotificationReminder';
import { notificationPreferencesQuery } from './queries';

const SECTIONS: { title: string; rows: { kind: NotificationKind; label: string }[] }[] = [
  {
    title: 'Messages',
    rows: [
      { kind: 'client_message', label: 'Client messages' },
      { kind: 'direct_message', label: 'Direct messages' },
      { kind: 'mention', label: 'Mentions' },
    ],
  },
  {
    title: 'Calls',
    rows: [
      { kind: 'missed_call', label: 'Missed calls' },
      { kind: 'receptionist_message', label: 'Receptionist messages' },
      { kind: 'summary_ready', label: 'Summaries to review' },
    ],
  },
];

export function NotificationsScreen() {
  const preferencesQuery = useQuery({ ...notificationPreferencesQuery, staleTime: 0 });
  return (
    <ScrollScreen header={<StackHeader title="Notifications" />}>
      <NotificationReminder />
      <QueryContent query={preferencesQuery}>
        {(preferences) => <PreferenceSwitches savedPreferences={preferences} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function PreferenceSwitches({ savedPreferences }: { savedPreferences: NotificationPreferences }) {
  const queryClient = useQueryClient();
  const saving = useMutation({
    mutationFn: (body: NotificationPreferences) => saveNotificationPreferences({ body }),
    onSuccess: (saved) => queryClient.setQueryData(notificationPreferencesQuery.queryKey, saved),
    // A scope sends quick successive changes in order.
    scope: { id: 'notificationPreferences' },
  });
  const preferences = saving.isPending ? saving.variables : savedPreferences;

  function setKindEnabled(kind: NotificationKind, isEnabled: boolean) {
    const otherKinds = preferences.mutedKinds.filter((mutedKind) => mutedKind !== kind);
    saving.mutate({ ...preferences, mutedKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
  }

  return (
    <>
      {SECTIONS.map(({ title, rows }) => (
        <Section key={title} title={title}>
          {rows.map(({ kind, label }) => (
            <SwitchRow
              key={kind}
              label={label}
              isOn={!preferences.mutedKinds.includes(kind)}
              onChange={(isOn) => setKindEnabled(kind, isOn)}
            />
          ))}
        </Section>
      ))}
      <Section
        title="Privacy"
        footer="When this is on, message text passes through Apple or Google and can appear on your lock screen."
      >
        <SwitchRow
          label="Show message text"
          isOn={preferences.showsMessageText}
          onChange={(showsMessageText) => saving.mutate({ ...preferences, showsMessageText })}
        />
      </Section>
    </>
  );
}
