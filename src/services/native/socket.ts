export function openSocket(url: string, token: string): WebSocket {
  // React Native's constructor takes headers as a third argument, which the DOM's type omits.
  const options = { headers: { Authorization: `Bearer ${token}` } };
  return Reflect.construct(WebSocket, [url, null, options]);
}
