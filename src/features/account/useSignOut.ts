import { useMutation } from '@tanstack/react-query';

import { signOut } from '@/api/generated';
import { confirmAction } from '@/components/ui/dialogs';
import { formatCount } from '@/lib/text';
import { useServices } from '@/services/context';
import { deleteUserFiles } from '@/sync/attachments';
import { outboxStore } from '@/sync/outbox';
import { endSession } from '@/sync/session';
import { eraseUserStorage } from '@/sync/userStorage';

import { useCurrentUserId } from './queries';

/** Revokes the session and erases the user's data from the phone, after asking about unsent messages. */
export function useSignOut() {
  const { fileStorage, push, secureStorage } = useServices();
  const userId = useCurrentUserId();
  return useMutation({
    async mutationFn() {
      if (!userId || !(await confirmUnsentMessages())) return;
      // Signing out must work offline too. The session then stays valid on the server, so its
      // notifications are stopped from this side.
      await signOut().catch(() => void push.unregister().catch(() => {}));
      await endSession(secureStorage);
      await eraseUserStorage(userId);
      await deleteUserFiles(fileStorage, userId);
    },
  });
}

async function confirmUnsentMessages(): Promise<boolean> {
  const unsentCount = outboxStore.useState.getState().length;
  if (unsentCount === 0) return true;
  return confirmAction({
    title: 'Sign out with unsent messages?',
    message: `${formatCount(unsentCount, 'message')} on this phone will be deleted without being sent.`,
    confirmLabel: 'Delete and sign out',
    isDestructive: true,
  });
}
