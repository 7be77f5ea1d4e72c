import { randomUUID } from 'node:crypto';

export function buildCallLeg(overrides = {}) {
  return { kind: 'app', status: 'connected', isMuted: false, endReason: null, ...overrides };
}

/** An outgoing call that lasted 12 minutes. */
export function buildCall(overrides = {}) {
  return {
    id: randomUUID(),
    teamId: 'team-1',
    userId: 'user-1',
    direction: 'out',
    state: 'ended',
    region: 'us-east',
    startedAt: '2027-01-13T14:00:00Z',
    answeredAt: '2027-01-13T14:00:05Z',
    endedAt: '2027-01-13T14:12:05Z',
    endReason: 'hung_up',
    contactId: 'contact-1',
    teammateId: null,
    remoteName: 'Margaret Okafor',
    remoteNumber: '+12125550134',
    isIncoming: false,
    isMissed: false,
    isUnseen: false,
    isAnsweredByReceptionist: false,
    ownLeg: buildCallLeg({ status: 'ended', endReason: 'hung_up' }),
    isHeldByOtherParty: false,
    transfer: null,
    transferredToUserId: null,
    transferredToName: null,
    cellLeg: null,
    movedToCell: false,
    isRecording: false,
    recordingStatus: null,
    version: 1,
    ...overrides,
  };
}

/** `connections` lets a test report a state, and see whether a connection is muted or closed. */
export function createTestCallAudio() {
  const connections = [];
  return {
    connections,
    async openConnection(iceServers, reportState) {
      const connection = {
        iceServers,
        reportState,
        offerSdp: `offer-${connections.length + 1}`,
        acceptAnswer: async () => reportState('connected'),
        setMuted: (isMuted) => (connection.isMuted = isMuted),
        close: () => (connection.isClosed = true),
      };
      connections.push(connection);
      return connection;
    },
  };
}

export function createTestSystemCalls() {
  const listeners = new Set();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    subscribeToVoipToken: jest.fn(() => () => {}),
    reportIncoming: jest.fn(),
    activateCall: jest.fn(async () => {}),
    reportConnected: jest.fn(),
    reportEnded: jest.fn(),
    resumeCall: jest.fn(),
    setMuted: jest.fn(),
    setSpeaker: jest.fn(),
  };
}
