export type TransportEvents = {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: (code: number) => void;
};

export type TransportLink = { send: (text: string) => void; close: () => void };

/** Opens one connection. It reports events later, never during this call. */
export type Transport = (url: string, events: TransportEvents) => TransportLink;

export const webSocketTransport: Transport = (url, events) => {
  const socket = new WebSocket(url);
  socket.onopen = events.onOpen;
  socket.onmessage = ({ data }) => events.onMessage(String(data));
  socket.onclose = ({ code }) => events.onClose(code ?? 0);
  // A close event always follows an error.
  socket.onerror = () => undefined;
  return { send: (text) => socket.send(text), close: () => socket.close() };
};

let installed = webSocketTransport;

export function installTransport(chosen: Transport): void {
  installed = chosen;
}

export function transport(): Transport {
  return installed;
}
