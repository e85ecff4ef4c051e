import type { SocketConnection, SocketHandlers } from '../services';

export function openWebSocket(url: string, handlers: SocketHandlers): SocketConnection {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onFrame(String(event.data));
  socket.onclose = (event) => handlers.onClose(event.code);

  return {
    send: (frame) => socket.send(frame),
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
