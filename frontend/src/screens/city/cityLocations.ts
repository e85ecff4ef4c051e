import type { ImageProps } from 'expo-image';

import endlessCity from '../../../assets/banners/endless-city.webp';
import superyacht from '../../../assets/banners/superyacht.webp';
import toyForest from '../../../assets/banners/toy-forest.webp';
import type { CityLocation } from '../../api/generated/schema';

interface LocationDescription {
  name: string;
  banner: ImageProps['source'];
  /** Keeps the subject of the banner in view when it is cropped. */
  bannerPosition: ImageProps['contentPosition'];
  loadingText: string;
}

export const CITY_LOCATIONS: Record<CityLocation, LocationDescription> = {
  endless_city: {
    name: 'Endless City',
    banner: endlessCity,
    bannerPosition: { left: '88%' },
    loadingText: 'Turning on the streetlights…',
  },
  toy_forest: {
    name: 'Toy Forest',
    banner: toyForest,
    bannerPosition: { left: '84%' },
    loadingText: 'Winding up the train…',
  },
  superyacht: {
    name: 'Superyacht in Storm',
    banner: superyacht,
    bannerPosition: { left: '84%' },
    loadingText: 'Lowering the gangway…',
  },
};
