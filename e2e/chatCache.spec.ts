/** Runs the app's cache code in Node against the real server's responses and events. */
import { expect, test } from '@playwright/test';
import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';

import { configureApi } from '../src/api/client';
import { addChat, applyChatEvent, cacheChatMessage, updateChat } from '../src/features/team/cache';
import { chatsQuery, createTimelineQuery } from '../src/features/team/queries';
import { flattenPages } from '../src/sync/pagedQuery';
import { createFirm } from './support/api';
import { createChat, sendChatMessage } from './support/chats';

const SEED = 20270113;
const REFUSAL = /status=(403|404|409)/;

/** One user's cache. It receives events only when told to, so responses can overtake them. */
class CachedClient {
  queryClient = new QueryClient();
  lastEventId = 0;

  constructor(page, user) {
    Object.assign(this, { page, user });
  }

  async receiveEvents(maxCount = Infinity, after = this.lastEventId) {
    const frames = await this.page.evaluate(readEventFrames, {
      url: `${process.env.E2E_API_URL.replace(/^http/, 'ws')}/events?after=${after}`,
      token: this.user.token,
    });
    for (const { id, event } of frames.slice(0, maxCount)) {
      applyChatEvent(this.queryClient, event, this.user.id);
      this.lastEventId = id;
    }
  }
}

/** Runs in the browser, which has a WebSocket client. */
function readEventFrames({ url, token }) {
  return new Promise((resolve, reject) => {
    const frames = [];
    const socket = new WebSocket(url, ['bearer', token]);
    socket.onerror = reject;
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(data);
      if (frame.kind === 'event') return frames.push(frame);
      socket.close();
      resolve(frames);
    };
  });
}

/** Fetches what is not cached yet, as opening every chat and thread would, and returns it all. */
async function readState(queryClient) {
  const readTimeline = async (chatId, rootId) =>
    flattenPages(await queryClient.ensureInfiniteQueryData(createTimelineQuery(chatId, rootId)));
  const state = {};
  // The version also counts other members' pins and reads, of which this user gets no event.
  for (const { version: _version, ...chat } of await queryClient.ensureQueryData(chatsQuery)) {
    const messages = await readTimeline(chat.id, null);
    const threads = await Promise.all(messages.map(({ id }) => readTimeline(chat.id, id)));
    state[chat.id] = { chat, messages, threads };
  }
  return state;
}

// Each entry is the request, and what the app does with the response to its own request.
const ACTIONS = {
  send: [({ user, chat, text }) => sendChatMessage(user, chat, text), cacheChatMessage],
  reply: [
    ({ user, chat, text, message }) =>
      sendChatMessage(user, chat, text, message.parentId ?? message.id),
    cacheChatMessage,
  ],
  edit: [
    ({ user, message, text }) =>
      user.callApi('PATCH', `/chat-messages/${message.id}`, { body: text }),
    cacheChatMessage,
  ],
  delete: [
    ({ user, message }) => user.callApi('DELETE', `/chat-messages/${message.id}`),
    cacheChatMessage,
  ],
  react: [
    ({ user, message, flag }) =>
      user.callApi('PUT', `/chat-messages/${message.id}/reaction`, {
        emoji: '👍',
        isSelected: flag,
      }),
    cacheChatMessage,
  ],
  read: [
    ({ user, chat, message }) =>
      user.callApi('POST', `/chats/${chat.id}/read`, { sequence: message.sequence }),
    updateChat,
  ],
  pin: [
    ({ user, chat, flag }) => user.callApi('PUT', `/chats/${chat.id}/pin`, { isPinned: flag }),
    updateChat,
  ],
  rename: [
    ({ user, chat, text }) => user.callApi('PATCH', `/chats/${chat.id}`, { name: text }),
    updateChat,
  ],
  add: [
    ({ user, chat, target }) =>
      user.callApi('POST', `/chats/${chat.id}/members`, { memberIds: [target.id] }),
    updateChat,
  ],
  remove: [
    ({ user, chat, target }) => user.callApi('DELETE', `/chats/${chat.id}/members/${target.id}`),
    () => {},
  ],
  join: [({ user, chat }) => user.callApi('POST', `/channels/${chat.id}/join`), addChat],
};

const CLIENT_STEPS = {
  receiveSomeEvents: (client, index) => client.receiveEvents(index % 8),
  // As after a restart, which resumes from the last stored event id.
  receiveEventsAgain: (client, index) =>
    client.receiveEvents(Infinity, Math.max(client.lastEventId - index, 0)),
  refetchChats: (client) => client.queryClient.fetchQuery(chatsQuery),
  openEverything: (client) => readState(client.queryClient).catch(ignoreRefusal),
};

function ignoreRefusal(error) {
  if (error.status !== 404 && !REFUSAL.test(error.message)) throw error;
}

const stepArbitrary = fc.record({
  name: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom('send', 'reply') },
    { weight: 4, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(CLIENT_STEPS)) },
  ),
  userIndex: fc.nat(2),
  targetIndex: fc.nat(2),
  chatIndex: fc.nat(2),
  index: fc.nat(20),
  flag: fc.boolean(),
});

async function runSteps(page, steps) {
  const users = await createFirm(['Alex Morgan', 'Jordan Park', 'Sofia Alvarez']);
  configureApi({ apiUrl: process.env.E2E_API_URL, getToken: () => users[0].token });
  const chats = [
    await createChat(users[0], 'dm', null, [users[1]]),
    await createChat(users[0], 'group', 'Group', users),
    await createChat(users[1], 'channel', 'channel', [users[2]]),
  ];
  const messages = await Promise.all(chats.map((chat) => sendChatMessage(users[1], chat, 'Hi')));
  const client = new CachedClient(page, users[0]);
  await readState(client.queryClient);

  for (const { name, userIndex, targetIndex, chatIndex, index, flag } of steps) {
    if (name in CLIENT_STEPS) {
      await CLIENT_STEPS[name](client, index);
      continue;
    }
    const [user, target, chat] = [users[userIndex], users[targetIndex], chats[chatIndex]];
    const chatMessages = messages.filter(({ chatId }) => chatId === chat.id);
    const message = chatMessages.at(-1 - (index % chatMessages.length));
    const [sendRequest, cacheResponse] = ACTIONS[name];
    const input = { user, target, chat, message, flag, text: `Text ${index}` };
    const response = await sendRequest(input).catch(ignoreRefusal);
    if (response && (name === 'send' || name === 'reply')) messages.push(response);
    if (response && user === client.user) cacheResponse(client.queryClient, response);
  }
  return client;
}

test('cached chats plus events equal a fresh fetch, unread counts included', async ({ page }) => {
  test.slow();
  await page.goto(`${process.env.E2E_API_URL}/dev/clock`);

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 50, maxLength: 70 }), async (steps) => {
      const client = await runSteps(page, steps);

      await client.receiveEvents();

      expect(await readState(client.queryClient)).toEqual(await readState(new QueryClient()));
    }),
    { seed: SEED, numRuns: 12, endOnFailure: true },
  );
});
