import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { Channel } from '@/api/generated';
import { Screen } from '@/components/common/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { showMenu } from '@/components/ui/dialogs';
import { StackHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/ListRow';
import { getContactName } from '@/features/contacts/contactName';

import { CHANNEL_LABELS, MAX_GROUP_SIZE } from './labels';
import { RecipientPicker, type Recipient } from './RecipientPicker';
import { useStartConversation } from './useStartConversation';

const CHANNELS: Channel[] = ['sms', 'chat_network'];

export function NewConversationScreen() {
  const [search, setSearch] = useState('');
  const { mutate: startConversation, isPending } = useStartConversation('replace');

  function chooseRecipient(recipient: Recipient) {
    const phones = [recipient.phone];
    if (!recipient.chatNetworkId) return startConversation({ phones });
    const items = CHANNELS.map((channel) => ({
      ...CHANNEL_LABELS[channel],
      onPress: () => startConversation({ phones, channel }),
    }));
    void showMenu(`Message ${getContactName(recipient)}`, items);
  }

  return (
    <Screen header={<StackHeader title="New conversation" />}>
      <RecipientPicker
        search={search}
        isDisabled={isPending}
        onChangeSearch={setSearch}
        onPress={chooseRecipient}
      >
        {search === '' && (
          <ListRow
            leading={<Avatar icon={Users} />}
            title="New group"
            description={`Text up to ${MAX_GROUP_SIZE} people`}
            onPress={() => router.replace('/conversations/new-group')}
          />
        )}
      </RecipientPicker>
    </Screen>
  );
}
