import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { addChatMembers, type ChatResponse } from '@/api/generated';
import { KeyboardAvoidingArea } from '@/components/common/KeyboardAvoidingArea';
import { Screen } from '@/components/common/Screen';
import { useFormExit } from '@/components/common/useFormExit';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { Text } from '@/components/ui/Text';
import { toggleSelection } from '@/lib/selection';
import { formatCount } from '@/lib/text';

import { updateChat } from '../cache';
import { TeammateList } from './TeammateList';

export function AddMembersScreen({ chat }: { chat: ChatResponse }) {
  const queryClient = useQueryClient();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const addition = useMutation({
    mutationFn: (memberIds: string[]) =>
      addChatMembers({ path: { chat_id: chat.id }, body: { memberIds } }),
    onSuccess: (changedChat) => updateChat(queryClient, changedChat),
  });
  useFormExit({ isDirty: selectedIds.length > 0, isFinished: addition.isSuccess });
  return (
    <Screen header={<StackHeader title="Add members" />}>
      <KeyboardAvoidingArea>
        <TeammateList
          excludedIds={chat.memberIds}
          selectedIds={selectedIds}
          onPress={(id) => setSelectedIds(toggleSelection(selectedIds, id))}
        />
        <ActionBar>
          <Text variant="caption" color="textSecondary" align="center">
            New members can read earlier messages.
          </Text>
          <Button
            label={
              selectedIds.length > 0 ? `Add ${formatCount(selectedIds.length, 'member')}` : 'Add'
            }
            disabled={selectedIds.length === 0}
            isBusy={addition.isPending}
            onPress={() => addition.mutate(selectedIds)}
          />
        </ActionBar>
      </KeyboardAvoidingArea>
    </Screen>
  );
}
