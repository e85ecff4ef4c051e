import type { Game, GameStanding } from '../../api/generated/schema';
import type { IconName } from '../../components/Icon';

interface GameTexts {
  name: string;
  tagline: string;
  endTitle: string;
  instructions: { icon: IconName; text: string }[];
}

export const GAME_TEXTS: Record<Game, GameTexts> = {
  busy_road: {
    name: 'Busy Road',
    tagline: 'Look both ways',
    endTitle: 'Game over',
    instructions: [
      { icon: 'finger-print-outline', text: 'Tap to hop forward.' },
      { icon: 'swap-horizontal-outline', text: 'Swipe to hop sideways or back.' },
    ],
  },
  horseshoes: {
    name: 'Horseshoes',
    tagline: 'Close counts',
    endTitle: 'Good game',
    instructions: [
      { icon: 'arrow-down-outline', text: 'Drag down, then let go.' },
      { icon: 'flag-outline', text: 'Mind the wind. Ringers score 3.' },
    ],
  },
};

/** Returns "Your best: 42 · Rank 7", without the parts that the member lacks. */
export function formatStanding({ bestScore, rank }: GameStanding): string {
  if (bestScore === null) return 'No score yet';
  return rank === null ? `Your best: ${bestScore}` : `Your best: ${bestScore} · Rank ${rank}`;
}
