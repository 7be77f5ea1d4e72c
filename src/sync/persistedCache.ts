/** A bounded copy of the query cache, stored together with the id of the last event it reflects. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate, type DehydratedState, type QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { PagedData } from './pagedQuery';
import { getUserStorageKey } from './userStorage';

/** The cache can be fetched again, so another release discards it instead of migrating it. */
const RELEASE_VERSION = Constants.expoConfig?.version;
/** Android cannot read a stored value above about 2 MB, and a character can take 3 bytes. */
const PART_LENGTH = 550_000;
const PART_COUNT = 3;
/** Leaves room for the separators and fields around the queries. */
const MAX_CHARACTER_COUNT = PART_LENGTH * PART_COUNT - 50_000;
const MAX_PAGE_COUNT = 3;

type DehydratedQuery = DehydratedState['queries'][number];

/** Fills `queryClient` and returns the id of the event to resume after. */
export async function restoreCache(
  userId: string,
  queryClient: QueryClient,
): Promise<number | null> {
  const stored = await readParts(userId)
    .then((json) => JSON.parse(json))
    .catch(() => null);
  if (!stored || stored.version !== RELEASE_VERSION) return null;
  hydrate(queryClient, { queries: stored.queries, mutations: [] });
  return stored.lastEventId;
}

export async function saveCache(
  userId: string,
  queryClient: QueryClient,
  lastEventId: number | null,
): Promise<void> {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTemporary,
  });
  const isOnScreen = ({ queryHash }: DehydratedQuery) =>
    Number(queryClient.getQueryCache().get(queryHash)?.isActive());
  queries.sort(
    (first, second) =>
      isOnScreen(second) - isOnScreen(first) ||
      second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  let characterCount = 0;
  const storedQueries = queries.map(trimQuery).filter((query) => {
    const queryLength = JSON.stringify(query).length;
    const isWithinLimit = characterCount + queryLength <= MAX_CHARACTER_COUNT;
    if (isWithinLimit) characterCount += queryLength;
    return isWithinLimit;
  });
  const json = JSON.stringify({ version: RELEASE_VERSION, lastEventId, queries: storedQueries });
  await writeParts(userId, json);
}

/** Each part names its write, because iOS stores the parts one by one and can be interrupted. */
function writeParts(userId: string, text: string): Promise<void> {
  const writeId = randomUUID();
  return AsyncStorage.multiSet(
    listPartKeys(userId).map((key, index) => {
      const content = text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH);
      return [key, JSON.stringify({ writeId, content })];
    }),
  );
}

/** Rejects if a part is missing or the parts come from different writes. */
async function readParts(userId: string): Promise<string> {
  const entries = await AsyncStorage.multiGet(listPartKeys(userId));
  const parts = entries.map(([, json]) => JSON.parse(json ?? ''));
  if (parts.some(({ writeId }) => writeId !== parts[0].writeId))
    throw new Error(`cache parts of userId=${userId} differ in writeId`);
  return parts.map(({ content }) => content).join('');
}

function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  const storedData = isPagedData(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
  const state = { ...query.state, data: storedData, error: null, fetchFailureReason: null };
  return { ...query, state: { ...state, status: 'success', fetchStatus: 'idle' } };
}

function isPagedData(data: unknown): data is PagedData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function listPartKeys(userId: string): string[] {
  return Array.from({ length: PART_COUNT }, (_, index) =>
    getUserStorageKey(userId, `cache.${index}`),
  );
}
