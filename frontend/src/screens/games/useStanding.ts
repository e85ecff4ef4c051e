import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Game, GameStanding } from '../../api/generated/schema';
import { refreshStanding, useGameStore } from '../../store/gameStore';

/** Returns the member's cached best score and rank, and refreshes them when the screen gains focus. */
export function useStanding(game: Game): GameStanding | undefined {
  useFocusEffect(useCallback(() => void refreshStanding(game), [game]));
  return useGameStore((state) => state.standings[game]);
}
