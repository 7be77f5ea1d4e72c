import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PagedQuery } from '@/components/common/PagedList';
import { ContactRow } from '@/features/contacts/ContactRow';
import { getContactHref } from '@/features/contacts/navigation';
import { createContactListQuery } from '@/features/contacts/queries';
import { getChatTitle, useDirectory } from '@/features/team/directory';
import { ChatRow } from '@/features/team/list/ChatRow';
import { compareChats } from '@/features/team/list/chatSections';
import { chatsQuery, createMessageSearchQuery } from '@/features/team/queries';
import { matchesSearch } from '@/lib/text';

import { createTextSearchQuery, createTranscriptSearchQuery } from './queries';
import { ChatMessageResult, TextResult, TranscriptResult } from './resultRows';

export const GROUP_TITLES = {
  contacts: 'Contacts',
  texts: 'Messages',
  team: 'Team chats',
  transcripts: 'Transcripts',
};

export type ResultKind = keyof typeof GROUP_TITLES;

interface ResultRow {
  id: string;
  element: ReactElement;
}

export interface ResultGroup {
  kind: ResultKind;
  query: PagedQuery;
  rows: ResultRow[];
}

/** `search` is not empty. Chat names are matched on the phone, so they are found offline too. */
export function useResultGroups(search: string): ResultGroup[] {
  const directory = useDirectory();
  const contactsQuery = useInfiniteQuery({
    ...createContactListQuery(search),
    // The previous search's contacts would appear among this one's results.
    placeholderData: undefined,
  });
  const textsQuery = useInfiniteQuery(createTextSearchQuery(search));
  const chatMessagesQuery = useInfiniteQuery(createMessageSearchQuery(search));
  const transcriptsQuery = useInfiniteQuery(createTranscriptSearchQuery(search));
  const chats = (useQuery(chatsQuery).data ?? [])
    .filter((chat) => matchesSearch(getChatTitle(directory, chat), search))
    .sort(compareChats);
  return [
    {
      kind: 'contacts',
      query: contactsQuery,
      rows: buildRows(contactsQuery.data, (contact) => (
        <ContactRow contact={contact} onPress={() => router.push(getContactHref(contact.id))} />
      )),
    },
    {
      kind: 'texts',
      query: textsQuery,
      rows: buildRows(textsQuery.data, (match) => <TextResult match={match} search={search} />),
    },
    {
      kind: 'team',
      query: chatMessagesQuery,
      rows: [
        ...buildRows(chats, (chat) => <ChatRow chat={chat} />),
        ...buildRows(chatMessagesQuery.data, (match) => (
          <ChatMessageResult match={match} search={search} />
        )),
      ],
    },
    {
      kind: 'transcripts',
      query: transcriptsQuery,
      rows: buildRows(transcriptsQuery.data, (match) => (
        <TranscriptResult match={match} search={search} />
      )),
    },
  ];
}

function buildRows<Item extends { id: string }>(
  items: readonly Item[] | undefined,
  renderItem: (item: Item) => ReactElement,
): ResultRow[] {
  return (items ?? []).map((item) => ({ id: item.id, element: renderItem(item) }));
}
