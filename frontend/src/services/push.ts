import type { NotificationEvent } from '../api/generated/schema';
import type { Unsubscribe } from '../utils/createEmitter';

export interface ReceivedPush extends Pick<NotificationEvent, 'id' | 'kind' | 'actorId'> {
  /** True when the member tapped the system's notification, and false when it arrived while the app was open. */
  isOpened: boolean;
}

export interface Push {
  /** Asks for permission if necessary. Resolves to the device's token, or to null if it cannot receive pushes. */
  register(): Promise<string | null>;
  /** The first listener also receives the push that launched the app. */
  onReceive(listener: (push: ReceivedPush) => void): Unsubscribe;
}
