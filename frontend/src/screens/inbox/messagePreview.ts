import type { ChatMessage } from '../../api/generated/schema';
import type { IconName } from '../../components/Icon';
import { describeCallMessage } from '../../utils/callMessage';

export interface MessagePreview {
  text: string;
  icon?: IconName;
}

export function getMessagePreview({ kind, body, isHidden }: ChatMessage, isOwn: boolean): MessagePreview {
  if (isHidden) return { text: 'Message removed', icon: 'eye-off-outline' };
  const verb = isOwn ? 'You sent' : 'Sent';
  switch (kind) {
    case 'text':
      return { text: isOwn ? `You: ${body}` : body };
    case 'sticker':
      return { text: `${verb} a sticker`, icon: 'happy-outline' };
    case 'gif':
      return { text: `${verb} a GIF`, icon: 'film-outline' };
    case 'image':
      return { text: `${verb} a photo`, icon: 'image-outline' };
    case 'gift':
      return { text: isOwn ? 'You sent a gift' : 'Sent you a gift', icon: 'gift-outline' };
    case 'call': {
      const { text, isVideo } = describeCallMessage(body, isOwn);
      return { text, icon: isVideo ? 'videocam-outline' : 'call-outline' };
    }
  }
}
