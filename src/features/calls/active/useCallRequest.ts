import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { CallResponse } from '@/api/generated';

import { cacheCall } from '../cache';

/** A mutation over a request that changes a call. The changed call is cached. */
export function useCallRequest<Variables = void>(
  sendRequest: (variables: Variables) => Promise<CallResponse>,
  onError?: () => void,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables),
    onSuccess: (call) => cacheCall(queryClient, call),
    onError,
  });
}
