import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ArchiveAlert } from '@/features/admin/archive/ArchiveAlert';
import { NotificationReminder } from '@/features/notifications/NotificationReminder';
import { spacing } from '@/theme/tokens';

/** What needs attention outside the Inbox, shown here because the app opens on it. */
export function InboxAlerts() {
  const [isReminderDismissed, setIsReminderDismissed] = useState(false);
  return (
    <>
      <ArchiveAlert style={styles.alert} />
      {!isReminderDismissed && (
        <NotificationReminder style={styles.alert} onDismiss={() => setIsReminderDismissed(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  alert: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
