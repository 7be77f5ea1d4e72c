import { randomUUID } from 'node:crypto';

import { API_URL, buildErrorResponse, buildPage } from './FakeServer';

const LIVE_CALL = { answeredAt: null, endedAt: null, endReason: null };
const REGIONS = Object.entries({ 'us-east': 'US East', 'us-west': 'US West' }).map(
  ([id, name]) => ({
    id,
    name,
    probeUrl: `${API_URL}/probes/${id}`,
    iceServers: [{ urls: [`stun:${id}.example.com`], username: null, credential: null }],
  }),
);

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
    recordingUrl: null,
    recordingStatus: null,
    summaryBadge: null,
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

export function buildIncomingCall(overrides = {}) {
  return buildCall({
    direction: 'in',
    isIncoming: true,
    state: 'ringing',
    ...LIVE_CALL,
    ownLeg: buildCallLeg({ status: 'ringing' }),
    ...overrides,
  });
}

/** Adds the routes of one call at a time to a FakeServer. */
export class FakeCallRoutes {
  call = null;

  constructor(private readonly server) {
    const connectLeg = (changes) => ({
      call: this.changeCall({ ownLeg: { ...this.call.ownLeg, status: 'connected' }, ...changes }),
      answerSdp: 'answer',
    });
    const endCall = () => {
      if (!this.call) return buildErrorResponse(404, 'This call was not found.');
      const ownLeg = buildCallLeg({ status: 'ended', endReason: 'hung_up' });
      return this.changeCall({ state: 'ended', endedAt: new Date().toISOString(), ownLeg });
    };
    server.on('GET /calls', () => buildPage(this.call ? [this.call] : []));
    server.on('GET /calls/regions', () => ({ items: REGIONS, defaultRegion: 'us-east' }));
    REGIONS.forEach(({ id }) => server.on(`GET /probes/${id}`, () => undefined));
    server.on('GET /calls/live', () => ({
      items: this.call && this.call.ownLeg.status !== 'ended' ? [this.call] : [],
    }));
    server.on('GET /calls/missed-count', () => ({ missedCount: this.call?.isUnseen ? 1 : 0 }));
    server.on('POST /calls/seen', () => {
      this.changeCall({ isUnseen: false });
      return { missedCount: 0 };
    });
    server.on('GET /calls/:id', () => this.call);
    server.on('POST /calls', (request) => this.placeCall(request));
    server.on('POST /calls/:id/answer', () => connectLeg({ state: 'active' }));
    server.on('POST /calls/:id/reconnect', () => connectLeg({}));
    server.on('POST /calls/:id/hang-up', endCall);
    server.on('POST /calls/:id/decline', endCall);
    server.on('PUT /calls/:id/mute', ({ body }) =>
      this.changeCall({ ownLeg: { ...this.call.ownLeg, isMuted: body.isOn } }),
    );
    server.on('PUT /calls/:id/record', ({ body }) => this.changeCall({ isRecording: body.isOn }));
  }

  placeCall({ body }) {
    const call = buildCall({ id: body.id, state: 'ringing', ...LIVE_CALL, ownLeg: buildCallLeg() });
    return { call: this.changeCall(call), answerSdp: 'answer' };
  }

  /** Applies `changes` as a new version, and publishes it. */
  changeCall(changes) {
    this.call = { ...this.call, ...changes, version: (this.call?.version ?? 0) + 1 };
    this.server.publish({ type: 'call.state', call: this.call });
    return this.call;
  }
}
