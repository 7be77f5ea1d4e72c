import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { addChatMembers, type ChatResponse } from '@/api/generated';
import { ThreadLayout } from '@/components/common/messages/ThreadLayout';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui/Button';
import { navigateBack, StackHeader } from '@/components/ui/headers';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { toggleSelection } from '@/lib/selection';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme/tokens';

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
  const candidateList = (
    <TeammateList
      excludedIds={chat.memberIds}
      selectedIds={selectedIds}
      onPress={(id) => setSelectedIds(toggleSelection(selectedIds, id))}
    />
  );
  return (
    <Screen header={<StackHeader title="Add members" />}>
      <ThreadLayout timeline={candidateList}>
        <Column gap="sm" style={styles.footer}>
          <Text variant="caption" color="textSecondary" align="center">
            New members can read earlier messages.
          </Text>
          <Button
            label={
              selectedIds.length > 0 ? `Add ${formatCount(selectedIds.length, 'member')}` : 'Add'
            }
            disabled={selectedIds.length === 0}
            isBusy={addition.isPending}
            onPress={() => addition.mutate(selectedIds, { onSuccess: navigateBack })}
          />
        </Column>
      </ThreadLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
