import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import bookClub from '../../../assets/banners/book-club.webp';
import faithAndFamily from '../../../assets/banners/faith-and-family.webp';
import frontPorch from '../../../assets/banners/front-porch.webp';
import gameDay from '../../../assets/banners/game-day.webp';
import greatOutdoors from '../../../assets/banners/great-outdoors.webp';
import libertyHall from '../../../assets/banners/liberty-hall.webp';
import overFifty from '../../../assets/banners/over-fifty.webp';
import supperClub from '../../../assets/banners/supper-club.webp';
import type { RoomBanner } from '../../api/generated/schema';

const BANNER_SOURCES: Record<RoomBanner, number> = {
  front_porch: frontPorch,
  great_outdoors: greatOutdoors,
  faith_and_family: faithAndFamily,
  liberty_hall: libertyHall,
  supper_club: supperClub,
  game_day: gameDay,
  book_club: bookClub,
  over_fifty: overFifty,
};

/** Fills its parent with a room's illustration, whose left side is dark enough for light text. */
export function RoomArt({ banner }: { banner: RoomBanner }): ReactElement {
  return <Image source={BANNER_SOURCES[banner]} contentFit="cover" aria-hidden style={StyleSheet.absoluteFill} />;
}
