import type { ReactElement } from 'react';

import { BrowsingGate } from '../../components/BrowsingGate';
import { FilterButton } from '../../components/filters/FilterButton';
import { PausedFiltersNotice } from '../../components/filters/PausedFiltersNotice';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { DiscoverGrid } from './DiscoverGrid';

function getGreeting(hour: number): string {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function DiscoverScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader overline={getGreeting(new Date().getHours())} title="Discover" trailing={<FilterButton />} />
      <BrowsingGate>
        <PausedFiltersNotice />
        <DiscoverGrid />
      </BrowsingGate>
    </Screen>
  );
}
