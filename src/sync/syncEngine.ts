/** Keeps one signed-in user's cache, outbox and socket synchronized with the server. */
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { subscribeToForeground } from '@/lib/appState';
import type { Services } from '@/services/types';

import { attachmentStore, deleteUserFiles } from './attachments';
import { refetchCachedQueries } from './cacheUpdates';
import { useConnectionStore } from './connection';
import { draftStore } from './drafts';
import { EventSocket, type ServerEvent } from './eventSocket';
import { OutboxSender, outboxStore, type OutboxKind } from './outbox';
import { restoreCache, saveCache } from './persistedCache';
import { expireSession, useSessionStore, type Session } from './session';

const CACHE_WRITE_DELAY_MS = 1000;

/** What a feature contributes to synchronization. */
export interface SyncModule {
  /** Receives every event. An event can be delivered again after a restart. */
  handleEvent?(event: ServerEvent, queryClient: QueryClient): void;
  outboxKinds?: OutboxKind[];
}

interface SyncOptions {
  session: Session;
  services: Services;
  queryClient: QueryClient;
  modules: readonly SyncModule[];
}

/** Loads what the phone has stored. Resolves to a function that starts syncing. */
export async function openUserData(options: SyncOptions): Promise<() => () => void> {
  const { userId } = options.session;
  const [lastEventId] = await Promise.all([
    restoreCache(userId, options.queryClient),
    outboxStore.open(userId),
    draftStore.open(userId),
    attachmentStore.open(userId),
  ]);
  // A crash can leave files that nothing lists. Failing to delete them must not block the app.
  await deleteUserFiles(options.services.fileStorage, userId, [
    ...attachmentStore.useState.getState(),
    ...outboxStore.useState.getState().flatMap((entry) => entry.attachments),
  ]).catch(() => {});
  return () => startSync(options, lastEventId);
}

/** Returns the function that stops syncing. */
function startSync(
  { session, services, queryClient, modules }: SyncOptions,
  lastEventId: number | null,
): () => void {
  const sender = new OutboxSender(
    modules.flatMap((module) => module.outboxKinds ?? []),
    queryClient,
    services,
  );
  const socketUrl = `${services.apiUrl.replace(/^http/, 'ws')}/events`;
  const socket = new EventSocket(
    {
      open: (query) => services.openSocket(socketUrl + query, session.token),
      onEvent: (event) => modules.forEach((module) => module.handleEvent?.(event, queryClient)),
      onReset: () => refetchCachedQueries(queryClient),
      onUnauthorized: () => expireSession(services.secureStorage),
      onConnectionChange(isServerReachable) {
        useConnectionStore.setState({ isServerReachable });
        if (!isServerReachable) return;
        sender.sendAll();
        void queryClient.refetchQueries({
          type: 'active',
          predicate: ({ state }) => state.status === 'error',
        });
      },
    },
    lastEventId,
  );

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  function flushCache(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    if (useSessionStore.getState().session !== session) return;
    // After a failed save the previous copy and its event id stay, and they agree.
    saveCache(session.userId, queryClient, socket.lastEventId).catch(() => {});
  }

  let hadNetwork: boolean | undefined;
  const unsubscribeFunctions = [
    queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === 'updated' || type === 'removed')
        saveTimer ??= setTimeout(flushCache, CACHE_WRITE_DELAY_MS);
    }),
    services.connectivity.subscribe((hasNetwork) => {
      if (hasNetwork === hadNetwork) return;
      hadNetwork = hasNetwork;
      useConnectionStore.setState({ hasNetwork });
      onlineManager.setOnline(hasNetwork);
      if (!hasNetwork) return socket.disconnect();
      socket.connect();
      sender.sendAll();
    }),
    subscribeToForeground((isInForeground) => {
      focusManager.setFocused(isInForeground);
      if (!isInForeground) flushCache();
      else if (hadNetwork) socket.connect();
    }),
  ];
  sender.start();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(saveTimer);
    socket.disconnect();
    sender.stop();
    outboxStore.close();
    draftStore.close();
    attachmentStore.close();
    queryClient.clear();
    useConnectionStore.setState(useConnectionStore.getInitialState());
  };
}
