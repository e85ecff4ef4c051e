import type { IconName } from '../../components/Icon';

export type HelpTopic = 'safety' | 'rules' | 'privacy';

interface HelpSection {
  icon: IconName;
  title: string;
  body: string;
}

interface HelpArticle {
  name: string;
  title: string;
  introduction: string;
  sections: HelpSection[];
}

export const HELP_ARTICLES: Record<HelpTopic, HelpArticle> = {
  safety: {
    name: 'Safety tips',
    title: 'Take your time',
    introduction: 'Most folks here are just who they say they are. A few good habits protect you from the rest.',
    sections: [
      {
        icon: 'cash-outline',
        title: 'Never send money',
        body: 'No wire transfers, gift cards or crypto, whatever the story. Report anyone who asks.',
      },
      {
        icon: 'chatbubbles-outline',
        title: 'Keep the chat here at first',
        body: 'Be wary of anyone who rushes you to another app or always has a reason not to call.',
      },
      {
        icon: 'key-outline',
        title: 'Guard your details',
        body: 'Keep your address, workplace and sign-in codes to yourself. We will never ask you for a code.',
      },
      {
        icon: 'cafe-outline',
        title: 'Meet in public',
        body: 'Pick a busy place, get there and back on your own, and tell a friend where you’ll be.',
      },
      {
        icon: 'hand-left-outline',
        title: 'Trust your gut',
        body: 'You can block or report anyone from their profile or your chat, and we won’t tell them. If you’re in danger, call 911.',
      },
    ],
  },
  rules: {
    name: 'Community rules',
    title: 'Be a good neighbor',
    introduction: 'Our moderators hide content and suspend accounts that break these rules.',
    sections: [
      {
        icon: 'person-outline',
        title: 'Be yourself',
        body: 'Use your own photos and your real age. You must be 18 or older.',
      },
      {
        icon: 'heart-outline',
        title: 'Be respectful',
        body: 'Disagree kindly and take no for an answer. No harassment, threats or hate.',
      },
      {
        icon: 'image-outline',
        title: 'Keep it decent',
        body: 'No nudity or sexual content in profiles, chats or rooms.',
      },
      {
        icon: 'megaphone-outline',
        title: 'No selling or scams',
        body: 'Don’t advertise, raise funds or ask members for money.',
      },
      {
        icon: 'lock-closed-outline',
        title: 'Keep confidences',
        body: 'Who is on Porchlight is private. Don’t share anyone’s profile, photos or messages elsewhere.',
      },
    ],
  },
  privacy: {
    name: 'Privacy',
    title: 'Your business is yours',
    introduction: 'Being here says something about your politics, so we treat your membership as confidential.',
    sections: [
      {
        icon: 'eye-outline',
        title: 'What members see',
        body: 'Only signed-in members can see your profile and photos. They never see your email, your birth date, exactly when you were active, who you passed on or your privacy settings.',
      },
      {
        icon: 'location-outline',
        title: 'Your location',
        body: 'Location is optional. If you turn it on, your profile holds one current area about 5 km across, never your exact position. It has no history, and it’s never logged, shown to moderators or sent to other members, who see only a range like “Under 50 km.” It can change 5 times a day, which makes it hard for anyone to narrow down where you are.',
      },
      {
        icon: 'chatbubble-outline',
        title: 'Your messages',
        body: 'Moderators see a message only when it’s reported, along with the few around it. Our logs, crash reports and push notifications hold no message text or profile details.',
      },
      {
        icon: 'pricetag-outline',
        title: 'Ads',
        body: 'We serve ads ourselves, and they aren’t targeted. Advertisers learn nothing about you.',
      },
      {
        icon: 'trash-outline',
        title: 'When you leave',
        body: 'You can download your data or delete your account in Settings. Deleting removes your profile and photos right away, and messages you sent show “Deleted member.” We keep copies of reported content until 90 days after a decision, and a coded record of your sign-in while a report is open or a suspension stands.',
      },
    ],
  },
};
