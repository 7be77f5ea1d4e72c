import { randomUUID } from 'node:crypto';

export function buildUser(overrides = {}) {
  return {
    id: 'user-1',
    teamId: 'team-1',
    role: 'member',
    name: 'Alex Morgan',
    email: 'alex@example.com',
    businessNumber: '+12125550100',
    cellNumber: null,
    presence: 'available',
    chosenPresence: 'available',
    timezone: 'America/New_York',
    businessHours: null,
    bookingLink: null,
    isActive: true,
    ...overrides,
  };
}

export function buildContact(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Margaret Okafor',
    firstName: 'Margaret',
    phone: '+12125550134',
    chatNetworkId: null,
    birthday: null,
    anniversary: null,
    lastContactAt: null,
    optedOut: false,
    optedOutByClient: false,
    blocked: false,
    crmExternalId: null,
    version: 1,
    ...overrides,
  };
}

export function buildConversation({ contacts = [buildContact()], ...overrides } = {}) {
  return {
    id: randomUUID(),
    channel: 'sms',
    contacts,
    participantContactIds: contacts.map(({ id }) => id),
    lastMessageAt: '2027-01-13T14:00:00Z',
    lastMessagePreview: 'See you Thursday',
    lastMessageDirection: 'in',
    lastMessageStatusReason: null,
    lastInboundAt: '2027-01-13T14:00:00Z',
    nextScheduledFor: null,
    unreadCount: 0,
    deletedAt: null,
    version: 1,
    ...overrides,
  };
}

export function buildMessage(conversation, overrides = {}) {
  return {
    id: randomUUID(),
    conversationId: conversation.id,
    direction: 'out',
    senderContactId: null,
    body: 'Hello',
    attachments: [],
    kind: 'text',
    status: 'delivered',
    statusReason: null,
    deliveries: [],
    occurredAt: '2027-01-13T14:00:00Z',
    scheduledFor: null,
    archivedAt: null,
    version: 1,
    ...overrides,
  };
}
