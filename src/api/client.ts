import { ApiError, NetworkError } from './errors';
import type { ErrorResponse } from './generated';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiConfiguration {
  apiUrl: string;
  getToken(): string | undefined;
  onUnauthorized(): void;
}

/** Configures the generated functions in `@/api/generated`, which throw ApiError or NetworkError. */
export function configureApi({ apiUrl, getToken, onUnauthorized }: ApiConfiguration): void {
  client.setConfig({
    baseUrl: apiUrl,
    auth: getToken,
    retry: 0,
    // ofetch ignores its `timeout` option when it is given a signal, as it always is here.
    onRequest({ options }) {
      const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      options.signal = options.signal
        ? AbortSignal.any([options.signal, timeoutSignal])
        : timeoutSignal;
    },
    onRequestError({ options }) {
      throw new NetworkError(options.signal?.aborted ? 'timeout' : 'unreachable');
    },
  });
  client.interceptors.error.clear();
  client.interceptors.error.use((body, response, request) => {
    const usedCurrentToken = request.headers.get('Authorization') === `Bearer ${getToken()}`;
    if (response.status === 401 && usedCurrentToken) onUnauthorized();
    return new ApiError(response.status, body as Partial<ErrorResponse>);
  });
}
