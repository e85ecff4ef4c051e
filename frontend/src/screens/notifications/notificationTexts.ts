import type { NotificationKind } from '../../api/generated/schema';
import type { IconName } from '../../components/Icon';

interface NotificationDescription {
  icon: IconName;
  settingLabel: string;
  /** `actorName` is "Someone" when the server does not say who. */
  getBannerText: (actorName: string) => string;
}

export const NOTIFICATIONS: Record<NotificationKind, NotificationDescription> = {
  message: { icon: 'mail-outline', settingLabel: 'Messages', getBannerText: (name) => `${name} sent you a message.` },
  match: { icon: 'flame-outline', settingLabel: 'Matches', getBannerText: (name) => `${name} likes you back.` },
  like: { icon: 'heart-outline', settingLabel: 'Likes', getBannerText: (name) => `${name} likes you.` },
  gift: { icon: 'gift-outline', settingLabel: 'Gifts', getBannerText: (name) => `${name} sent you a gift.` },
  incoming_call: {
    icon: 'call-outline',
    settingLabel: 'Incoming calls',
    getBannerText: (name) => `${name} is calling.`,
  },
  missed_call: {
    icon: 'time-outline',
    settingLabel: 'Missed calls',
    getBannerText: (name) => `${name} tried to call you.`,
  },
};
