import { randomUUID } from 'node:crypto';

export function createChat(creator, type, name, members = []) {
  const memberIds = members.map(({ id }) => id);
  return creator.callApi('POST', '/chats', { id: randomUUID(), type, name, memberIds });
}

export function sendChatMessage(author, chat, body, parentId = null) {
  return author.callApi('POST', `/chats/${chat.id}/messages`, { id: randomUUID(), body, parentId });
}
