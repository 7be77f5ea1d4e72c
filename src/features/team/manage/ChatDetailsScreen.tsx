import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet } from 'react-native';

import { removeChatMember, type ChatResponse, type TeammateResponse } from '@/api/generated';
import { ScrollScreen } from '@/components/common/Screen';
import { confirmAction, showDialog, showMenu } from '@/components/ui/dialogs';
import { StackHeader } from '@/components/ui/headers';
import { Card, Column } from '@/components/ui/Layout';
import { Section, SectionRow, SwitchRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/text';

import { ChatAvatar } from '../ChatAvatar';
import { getChatName, getChatTitle, useDirectory } from '../directory';
import { isPinned } from '../list/chatSections';
import { useOpenDirectMessage, useTogglePin } from '../mutations';
import { TeammateStatus } from '../TeammateStatus';
import { RenameForm } from './RenameForm';

const DESCRIPTIONS = {
  dm: 'Direct message. Archived for your firm.',
  group: 'Private group. Archived for your firm.',
  channel: 'Anyone on your team can join. Archived for your firm.',
};

export function ChatDetailsScreen({ chat }: { chat: ChatResponse }) {
  const name = getChatName(useDirectory(), chat);
  const pinning = useTogglePin();
  const openRenameSheet = () =>
    showDialog(`Rename ${chat.type}`, (close) => (
      <RenameForm chat={chat} onSaved={() => close()} />
    ));
  return (
    <ScrollScreen header={<StackHeader title="Details" />}>
      <Card style={styles.summary}>
        <ChatAvatar type={chat.type} name={name} />
        <Column gap="xs" style={styles.summaryText}>
          <Text variant="title">{name}</Text>
          <Text variant="secondary" color="textSecondary">
            {DESCRIPTIONS[chat.type]}
          </Text>
        </Column>
      </Card>
      <Section>
        <SwitchRow
          icon={Pin}
          label="Pin to top"
          isOn={isPinned(chat)}
          disabled={pinning.isPending}
          onChange={() => pinning.mutate(chat)}
        />
        {chat.type !== 'dm' && (
          <>
            <SectionRow icon={Pencil} label="Rename" onPress={openRenameSheet} />
            <LeaveRow chat={chat} />
          </>
        )}
      </Section>
      <MemberSection chat={chat} />
    </ScrollScreen>
  );
}

function useRemoveMember(chatId: string) {
  return useMutation({
    mutationFn: (userId: string) =>
      removeChatMember({ path: { chat_id: chatId, user_id: userId } }),
  });
}

function LeaveRow({ chat }: { chat: ChatResponse }) {
  const directory = useDirectory();
  const removal = useRemoveMember(chat.id);
  const label = `Leave ${chat.type}`;

  async function confirmLeaving() {
    const isConfirmed = await confirmAction({
      title: `Leave ${getChatTitle(directory, chat)}?`,
      message:
        chat.type === 'channel'
          ? 'You can join again from Browse channels.'
          : 'You’ll need a member to add you again.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed || !directory.currentUserId) return;
    // mutateAsync, because the event for the removal can unmount this row before the response.
    removal.mutateAsync(directory.currentUserId).then(
      () => router.dismissTo('/team'),
      // The mutation shows its own error.
      () => {},
    );
  }

  return (
    <SectionRow
      icon={LogOut}
      label={label}
      color="accentDanger"
      hasChevron={false}
      disabled={removal.isPending}
      onPress={confirmLeaving}
    />
  );
}

function MemberSection({ chat }: { chat: ChatResponse }) {
  const { teammates, currentUserId } = useDirectory();
  const removal = useRemoveMember(chat.id);
  const opening = useOpenDirectMessage('push');
  const canChangeMembers = chat.type !== 'dm';
  const isAdmin = teammates.some(({ id, role }) => id === currentUserId && role === 'admin');
  const canRemoveMembers = isAdmin || chat.createdById === currentUserId;
  const hasMenu = ({ id, isActive }: TeammateResponse) =>
    canChangeMembers && id !== currentUserId && (isActive || canRemoveMembers);
  const openAddMembers = () =>
    router.push({ pathname: '/chats/[chatId]/add-members', params: { chatId: chat.id } });

  async function confirmRemoval({ id, name }: TeammateResponse) {
    const isConfirmed = await confirmAction({
      title: `Remove ${name}?`,
      message: `They lose this ${chat.type} and its history at once. What they wrote stays.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(id);
  }

  const openMemberMenu = (member: TeammateResponse) =>
    showMenu(member.name, [
      member.isActive && {
        label: 'Direct message',
        icon: MessageCircle,
        onPress: () => opening.mutate(member.id),
      },
      canRemoveMembers && {
        label: `Remove from ${chat.type}`,
        icon: UserMinus,
        isDestructive: true,
        onPress: () => confirmRemoval(member),
      },
    ]);

  return (
    <Section title={formatCount(chat.memberIds.length, 'member')}>
      {canChangeMembers && (
        <SectionRow icon={UserPlus} label="Add members" onPress={openAddMembers} />
      )}
      {teammates
        .filter(({ id }) => chat.memberIds.includes(id))
        .map((member) => (
          <SectionRow
            key={member.id}
            icon={User}
            label={member.id === currentUserId ? `${member.name} (you)` : member.name}
            value={<TeammateStatus teammate={member} />}
            hasChevron={false}
            onPress={hasMenu(member) ? () => openMemberMenu(member) : undefined}
          />
        ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  summaryText: { flex: 1 },
});
