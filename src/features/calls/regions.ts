import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';

import { listCallRegions, type CallRegionResponse } from '@/api/generated';
import type { IceServer } from '@/services/callAudio';
import { fetchQueryData } from '@/sync/fetchQueryData';
import { TEMPORARY_QUERY } from '@/sync/pagedQuery';

const PROBE_TIMEOUT_MS = 1500;

/** Round-trip times by region id. A region that did not respond is absent. */
export type LatenciesMs = Record<string, number>;

/** Temporary, because it holds TURN credentials. */
export const regionsQuery = queryOptions({
  queryKey: ['callRegions'],
  queryFn: () => listCallRegions(),
  staleTime: 60_000,
  networkMode: 'always',
  ...TEMPORARY_QUERY,
});

export function createLatenciesQuery(queryClient: QueryClient) {
  return queryOptions({
    queryKey: ['regionLatencies'],
    queryFn: async () => measureLatencies((await fetchQueryData(queryClient, regionsQuery)).items),
    // Short, because the nearest region changes with the phone's network.
    staleTime: 30_000,
    networkMode: 'always',
    ...TEMPORARY_QUERY,
  });
}

export function useRegionName(regionId: string | undefined): string | undefined {
  return useQuery(regionsQuery).data?.items.find(({ id }) => id === regionId)?.name;
}

export async function measureLatencies(regions: CallRegionResponse[]): Promise<LatenciesMs> {
  const latenciesMs: LatenciesMs = {};
  await Promise.allSettled(
    regions.map(async ({ id, probeUrl }) => {
      const signal = AbortSignal.timeout(PROBE_TIMEOUT_MS);
      // The first request includes DNS and TLS, so its time stands only if the second times out.
      latenciesMs[id] = await timeRequest(probeUrl, signal);
      latenciesMs[id] = Math.min(latenciesMs[id], await timeRequest(probeUrl, signal));
    }),
  );
  return latenciesMs;
}

/** The server makes the same choice. The app needs it first, for that region's ICE servers. */
export function findNearestRegionId(latenciesMs: LatenciesMs): string | undefined {
  return Object.entries(latenciesMs).sort(([, first], [, second]) => first - second)[0]?.[0];
}

/** Without `regionId`, returns those of the team's default region. */
export async function fetchIceServers(
  queryClient: QueryClient,
  regionId: string | undefined,
): Promise<IceServer[]> {
  const { items, defaultRegion } = await fetchQueryData(queryClient, regionsQuery);
  const iceServers = items.find(({ id }) => id === (regionId ?? defaultRegion))?.iceServers ?? [];
  return iceServers.map(({ urls, username, credential }) =>
    username && credential ? { urls, username, credential } : { urls },
  );
}

async function timeRequest(url: string, signal: AbortSignal): Promise<number> {
  const startedAtMs = performance.now();
  const response = await fetch(url, { method: 'GET', signal, cache: 'no-store' });
  if (!response.ok) throw new Error(`Probe url=${url} returned status=${response.status}`);
  return Math.round(performance.now() - startedAtMs);
}
