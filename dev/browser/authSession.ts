const CLOSED_POLL_INTERVAL_MS = 300;

/** Opens a popup, in which the simulator's identity provider posts the callback URL back. */
export function openAuthSession(url: string): Promise<string | null> {
  const popup = window.open(url, 'sign-in', 'width=420,height=480');
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      if (!popup || popup.closed) finishSession(null);
    }, CLOSED_POLL_INTERVAL_MS);
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === popup) finishSession(event.data);
    }
    function finishSession(callbackUrl: string | null): void {
      clearInterval(timer);
      window.removeEventListener('message', handleMessage);
      popup?.close();
      resolve(callbackUrl);
    }
    window.addEventListener('message', handleMessage);
  });
}
