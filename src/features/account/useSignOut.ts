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

/** After a confirmation, revokes the session and erases the user's data from the phone. */
export function useSignOut() {
  const { fileStorage, push, secureStorage } = useServices();
  const userId = useCurrentUserId();
  return useMutation({
    async mutationFn() {
      if (!userId || !(await confirmSignOut())) return;
      // Signing out must work offline too. The session then stays valid on the server, so its
      // notifications are stopped from this side.
      await signOut().catch(() => void push.unregister().catch(() => {}));
      await endSession(secureStorage);
      await eraseUserStorage(userId);
      await deleteUserFiles(fileStorage, userId);
    },
  });
}

function confirmSignOut(): Promise<boolean> {
  const unsentCount = outboxStore.useState.getState().length;
  if (unsentCount === 0) {
    return confirmAction({
      title: 'Sign out?',
      message:
        'This phone stops getting your calls and messages, and any drafts on it are deleted.',
      confirmLabel: 'Sign out of this phone',
      isDestructive: true,
    });
  }
  return confirmAction({
    title: 'Sign out with unsent messages?',
    message: `${formatCount(unsentCount, 'message')} on this phone will be deleted without being sent.`,
    confirmLabel: 'Delete and sign out',
    isDestructive: true,
  });
}
