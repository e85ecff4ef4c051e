import type { ClientEvent, ServerEvent } from '../../src/api/generated/schema';
import type { SocketConnection, SocketHandlers } from '../../src/services/services';

const ABNORMAL_CLOSE_CODE = 1006;

type ClientEventOf<Type extends ClientEvent['type']> = Extract<ClientEvent, { type: Type }>;

function hasType<Type extends ClientEvent['type']>(event: ClientEvent, type: Type): event is ClientEventOf<Type> {
  return event.type === type;
}

/** An in-process socket server. It authenticates any token, responds to pings and echoes events that have no handler. */
export class EchoSocketServer {
  /** While false, connections are refused. */
  isReachable = true;
  connectionCount = 0;
  private client: SocketHandlers | null = null;
  private receivedEvents: ClientEvent[] = [];
  private readonly handlers = new Map<ClientEvent['type'], (event: ClientEvent) => void>();

  constructor(private readonly createAuthResponse: (token: string) => ServerEvent) {
    this.reset();
  }

  /** Restores the default handlers and clears the received events. */
  reset(): void {
    this.isReachable = true;
    this.connectionCount = 0;
    this.receivedEvents = [];
    this.handlers.clear();
    this.on('auth', ({ token }) => this.emit(this.createAuthResponse(token)));
    this.on('ping', () => this.emit({ type: 'pong' }));
  }

  readonly openSocket = (_url: string, client: SocketHandlers): SocketConnection => {
    this.client = client;
    this.connectionCount += 1;
    // A real socket never calls back synchronously.
    const runIfOpen = (callback: () => void) => void Promise.resolve().then(() => this.client === client && callback());
    runIfOpen(() => (this.isReachable ? client.onOpen() : this.disconnect()));
    return {
      send: (frame) => runIfOpen(() => this.receive(frame)),
      close: () => {
        if (this.client === client) this.client = null;
      },
    };
  };

  on<Type extends ClientEvent['type']>(type: Type, handler: (event: ClientEventOf<Type>) => void): void {
    this.handlers.set(type, (event) => hasType(event, type) && handler(event));
  }

  /** Delivers `event` if a client is connected. */
  emit(event: ServerEvent): void {
    this.client?.onFrame(JSON.stringify(event));
  }

  disconnect(closeCode = ABNORMAL_CLOSE_CODE): void {
    const { client } = this;
    this.client = null;
    client?.onClose(closeCode);
  }

  getReceivedEvents<Type extends ClientEvent['type']>(type: Type): ClientEventOf<Type>[] {
    return this.receivedEvents.filter((event) => hasType(event, type));
  }

  private receive(frame: string): void {
    const event: ClientEvent = JSON.parse(frame);
    this.receivedEvents.push(event);
    const handler = this.handlers.get(event.type);
    if (handler) {
      handler(event);
    } else {
      this.client?.onFrame(frame);
    }
  }
}
