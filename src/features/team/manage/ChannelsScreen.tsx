import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { joinChannel, type ChannelResponse } from '@/api/generated';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { Badge, StatusLabel } from '@/components/ui/Badge';
import { StackHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/placeholders';
import { SearchField } from '@/components/ui/SearchField';
import { formatCount } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { addChat } from '../cache';
import { ChatAvatar } from '../ChatAvatar';
import { getChatHref } from '../navigation';
import { chatsQuery, createChannelsQuery } from '../queries';

export function ChannelsScreen() {
  const [search, setSearch] = useState('');
  const channelsQuery = useInfiniteQuery(createChannelsQuery(useDebouncedValue(search.trim())));
  return (
    <Screen header={<StackHeader title="Channels" />}>
      <SearchField placeholder="Search channels" value={search} onChangeText={setSearch} />
      <PagedList
        query={channelsQuery}
        items={channelsQuery.data}
        renderItem={({ item }) => <ChannelRow channel={item} />}
        emptyState={
          <EmptyState
            icon={Hash}
            title={search ? 'No matching channels' : 'No channels yet'}
            action={{ label: 'New channel', onPress: () => router.replace('/chats/new-channel') }}
          />
        }
      />
    </Screen>
  );
}

function ChannelRow({ channel }: { channel: ChannelResponse }) {
  const queryClient = useQueryClient();
  const joinedChannel = useQuery(chatsQuery).data?.find(({ id }) => id === channel.id);
  const joining = useMutation({
    mutationFn: (channelId: string) => joinChannel({ path: { channel_id: channelId } }),
    onSuccess(chat) {
      addChat(queryClient, chat);
      router.push(getChatHref(chat.id));
    },
  });
  return (
    <ListRow
      leading={<ChatAvatar type="channel" name={channel.name} />}
      title={channel.name}
      description={formatCount(joinedChannel?.memberIds.length ?? channel.memberCount, 'member')}
      badge={
        joinedChannel ? (
          <StatusLabel icon={Check} label="Joined" />
        ) : (
          <Badge icon={Plus} color="accentInfo" label="Join" />
        )
      }
      disabled={joining.isPending}
      onPress={() =>
        joinedChannel ? router.push(getChatHref(channel.id)) : joining.mutate(channel.id)
      }
    />
  );
}
