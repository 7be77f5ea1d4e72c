import { useMutation, useQueryClient } from '@tanstack/react-query';

import { cancelScheduledMessage } from '@/api/generated';
import { confirmAction } from '@/components/ui/dialogs';

import { cacheMessage } from '../cache';

export function useCancelScheduledMessage(messageId: string) {
  const queryClient = useQueryClient();
  const cancellation = useMutation({
    mutationFn: () => cancelScheduledMessage({ path: { message_id: messageId } }),
    onSuccess: (message) => cacheMessage(queryClient, message),
  });

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: 'Cancel this message?',
      message: 'It won’t be sent. You can still copy its text from the conversation.',
      confirmLabel: 'Don’t send',
      cancelLabel: 'Keep it scheduled',
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate();
  }

  return { cancellation, confirmCancellation };
}
