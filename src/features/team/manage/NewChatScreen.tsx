import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { createChat } from '@/api/generated';
import { showFormError } from '@/components/common/forms';
import { KeyboardAvoidingArea } from '@/components/common/KeyboardAvoidingArea';
import { Screen } from '@/components/common/Screen';
import { useFormExit } from '@/components/common/useFormExit';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { FieldError, FormTextField } from '@/components/ui/TextField';
import { toggleSelection } from '@/lib/selection';
import { spacing } from '@/theme/tokens';

import { addChat } from '../cache';
import { getChatHref } from '../navigation';
import { chatNameSchema } from './chatName';
import { TeammateList } from './TeammateList';

const CHAT_TYPES = {
  group: {
    placeholder: 'A client or project',
    hint: 'Only its members can see a group.',
    minMemberCount: 1,
  },
  channel: {
    placeholder: 'A topic',
    hint: 'Anyone on your team can find and join a channel.',
    minMemberCount: 0,
  },
};

export function NewChatScreen({ type }: { type: keyof typeof CHAT_TYPES }) {
  const { placeholder, hint, minMemberCount } = CHAT_TYPES[type];
  const queryClient = useQueryClient();
  const [id] = useState(randomUUID);
  const schema = z.object({
    name: chatNameSchema,
    memberIds: z.array(z.string()).min(minMemberCount, 'Add at least one teammate.'),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', memberIds: [] },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'memberIds' });
  const creation = useMutation({
    mutationFn: (values: z.infer<typeof schema>) => createChat({ body: { id, type, ...values } }),
    onSuccess: (chat) => addChat(queryClient, chat),
    onError: (error) => showFormError(form, error),
  });
  useFormExit({
    isDirty: form.formState.isDirty,
    isFinished: creation.isSuccess,
    leaveScreen: () => router.replace(getChatHref(id)),
  });

  const memberList = (
    <TeammateList
      header={
        <Column gap="lg" style={styles.fields}>
          <FormTextField
            control={form.control}
            name="name"
            label="Name"
            placeholder={placeholder}
            hint={hint}
            autoCapitalize={type === 'channel' ? 'none' : 'sentences'}
          />
          <Text role="heading" variant="secondary" font="medium" color="textSecondary">
            {field.value.length > 0 ? `Members (${field.value.length} selected)` : 'Members'}
          </Text>
        </Column>
      }
      selectedIds={field.value}
      onPress={(teammateId) => field.onChange(toggleSelection(field.value, teammateId))}
    />
  );
  return (
    <Screen header={<StackHeader title={`New ${type}`} />}>
      <KeyboardAvoidingArea>
        {memberList}
        <ActionBar>
          <FieldError message={fieldState.error?.message} />
          <Button
            label={`Create ${type}`}
            isBusy={creation.isPending}
            onPress={form.handleSubmit((values) => creation.mutate(values))}
          />
        </ActionBar>
      </KeyboardAvoidingArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
