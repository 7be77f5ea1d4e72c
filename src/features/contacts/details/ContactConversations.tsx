import { useQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';

import { listConversations } from '@/api/generated';
import { Section, SectionRow } from '@/components/ui/Section';
import { CHANNEL_LABELS, getConversationTitle } from '@/features/conversations/labels';
import { conversationKeys } from '@/features/conversations/queries';
import { useOpenConversation } from '@/features/conversations/useOpenConversation';
import { formatListTime } from '@/lib/dates';
import { fetchAllPages, TEMPORARY_QUERY } from '@/sync/pagedQuery';

export function ContactConversations({ contactId }: { contactId: string }) {
  const openConversation = useOpenConversation();
  const { data: conversations } = useQuery({
    ...TEMPORARY_QUERY,
    queryKey: [...conversationKeys.searches, { contactId }],
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) => listConversations({ query: { cursor, contactId }, signal })),
  });
  if (!conversations?.length) return null;
  return (
    <Section title="Conversations">
      {conversations.map((conversation) => {
        const { id, channel, contacts, lastMessageAt, lastMessagePreview } = conversation;
        const { icon, label } =
          contacts.length > 1
            ? { icon: Users, label: getConversationTitle(conversation) }
            : CHANNEL_LABELS[channel];
        return (
          <SectionRow
            key={id}
            icon={icon}
            label={label}
            value={lastMessageAt && formatListTime(lastMessageAt)}
            description={lastMessagePreview}
            onPress={() => openConversation(id)}
          />
        );
      })}
    </Section>
  );
}
