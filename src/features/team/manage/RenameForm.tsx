import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { renameChat, type ChatResponse } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/TextField';

import { updateChat } from '../cache';
import { chatNameSchema } from './chatName';

const schema = z.object({ name: chatNameSchema });

export function RenameForm({ chat, onSaved }: { chat: ChatResponse; onSaved(): void }) {
  const queryClient = useQueryClient();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: chat.name ?? '' } });
  const renaming = useMutation({
    mutationFn: (body: z.infer<typeof schema>) => renameChat({ path: { chat_id: chat.id }, body }),
    onSuccess: (renamedChat) => updateChat(queryClient, renamedChat),
    // At the field, because the sheet covers toasts.
    onError: (error) => form.setError('name', { message: getErrorMessage(error) }),
  });
  const saveName = form.handleSubmit((values) => renaming.mutate(values, { onSuccess: onSaved }));
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize={chat.type === 'channel' ? 'none' : 'sentences'}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
      <Button label="Save" isBusy={renaming.isPending} onPress={saveName} />
    </>
  );
}
