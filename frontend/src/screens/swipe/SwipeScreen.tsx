import type { ReactElement } from 'react';

import { BrowsingGate } from '../../components/BrowsingGate';
import { FilterButton } from '../../components/filters/FilterButton';
import { PausedFiltersNotice } from '../../components/filters/PausedFiltersNotice';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { SwipeDeck } from './SwipeDeck';

export function SwipeScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader overline="One at a time" title="Swipe" trailing={<FilterButton />} />
      <BrowsingGate>
        <PausedFiltersNotice />
        <SwipeDeck />
      </BrowsingGate>
    </Screen>
  );
}
