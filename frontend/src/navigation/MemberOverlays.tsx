import type { ReactElement } from 'react';

import { FilterSheet } from '../components/filters/FilterSheet';
import { CallPresenter } from '../screens/calls/CallPresenter';
import { MatchSheet } from '../screens/likes/MatchSheet';
import { useNotificationBanners } from '../screens/notifications/useNotificationBanners';
import { ReportSheet } from '../screens/safety/ReportSheet';
import { ScamWarningSheet } from '../screens/safety/ScamWarningSheet';

/** The sheets and overlays that a store can open above any screen of a member. */
export function MemberOverlays(): ReactElement {
  useNotificationBanners();
  return (
    <>
      <CallPresenter />
      <FilterSheet />
      <MatchSheet />
      <ReportSheet />
      <ScamWarningSheet />
    </>
  );
}
