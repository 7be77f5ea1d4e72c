import { buildMessage, buildUser } from './factories';

export const API_URL = 'https://api.example.com';

export function buildPage(items, query = {}, pageSize = 50) {
  const start = Number(query.cursor ?? 0);
  const end = start + pageSize;
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}

export function buildErrorResponse(status, message, code = 'error', field = null) {
  return Response.json({ code, message, field }, { status });
}

/** An in-memory API with the real one's routes, and a socket that replays scripted events. */
export class FakeServer {
  user = buildUser();
  contacts = [];
  conversations = [];
  /** Newest first. */
  messages = [];
  /** Every request, as `{ route, params, query, body }`. */
  requests = [];
  sockets = [];
  isReachable = true;
  private events = [];
  private routes = new Map();

  constructor() {
    this.on('GET /me', () => this.user);
    this.on('GET /teammates', () => buildPage([this.user]));
    this.on('GET /chats', () => buildPage([]));
    this.on('POST /auth/sign-out', () => undefined);
    this.on('GET /contacts', ({ query }) => buildPage(this.contacts, query));
    this.on('GET /conversations', ({ query }) => buildPage(this.conversations, query));
    this.on('GET /conversations/unread-count', () => ({
      unreadCount: this.conversations.filter(({ unreadCount }) => unreadCount > 0).length,
    }));
    this.on('GET /conversations/:id', ({ params }) =>
      this.conversations.find(({ id }) => id === params.id),
    );
    this.on('GET /conversations/:id/messages', ({ params, query }) =>
      buildPage(
        this.messages.filter(({ conversationId }) => conversationId === params.id),
        query,
      ),
    );
    this.on('POST /conversations/:id/messages', ({ params, body }) => {
      const occurredAt = new Date().toISOString();
      this.messages.unshift(buildMessage(params, { status: 'sent', occurredAt, ...body }));
      return this.messages[0];
    });
  }

  /** `handler` returns a JSON body, a Response or undefined for 204. It replaces an earlier one. */
  on(route, handler) {
    this.routes.set(route, handler);
  }

  listRequests(route) {
    return this.requests.filter((request) => request.route === route);
  }

  /** Stores `event` for sockets that resume later, and sends it to the open ones. */
  publish(event) {
    const frame = { kind: 'event', id: this.events.length + 1, event };
    this.events.push(frame);
    this.sockets.filter(({ isOpen }) => isOpen).forEach((socket) => socket.receive(frame));
  }

  fetch = async (url, { method, body, signal }) => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const { pathname, searchParams } = new URL(url);
    for (const [route, handler] of this.routes) {
      const match = `${method} ${pathname}`.match(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
      if (!match) continue;
      const query = Object.fromEntries(searchParams);
      const request = { route, params: { ...match.groups }, query, body: body && JSON.parse(body) };
      this.requests.push(request);
      const abortion = new Promise((_, reject) => signal.addEventListener('abort', reject));
      const result = await Promise.race([handler(request), abortion]);
      if (result instanceof Response) return result;
      return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
    }
    return buildErrorResponse(404, `No route for ${method} ${pathname}`);
  };

  openSocket = (url) => {
    const after = new URL(url).searchParams.get('after');
    const socket = {
      url,
      isOpen: false,
      isClosed: false,
      receive: (frame) => socket.onmessage?.({ data: JSON.stringify(frame) }),
      close(code = 1006) {
        Object.assign(socket, { isOpen: false, isClosed: true });
        socket.onclose?.({ code });
      },
    };
    this.sockets.push(socket);
    queueMicrotask(() => {
      if (!this.isReachable || socket.isClosed) return socket.close();
      socket.isOpen = true;
      if (after !== null) this.events.slice(Number(after)).forEach(socket.receive);
      socket.receive({ kind: after === null ? 'reset' : 'ready', id: this.events.length });
    });
    return socket;
  };
}
