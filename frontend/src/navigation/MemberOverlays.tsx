import type { ReactElement } from 'react';

import { CallPresenter } from '../screens/calls/CallPresenter';
import { useNotificationBanners } from '../screens/notifications/useNotificationBanners';
import { ReportSheet } from '../screens/safety/ReportSheet';
import { ScamWarningSheet } from '../screens/safety/ScamWarningSheet';

/** The sheets and overlays that a store can open above any screen of a member. */
export function MemberOverlays(): ReactElement {
  useNotificationBanners();
  return (
    <>
      <CallPresenter />
      <ReportSheet />
      <ScamWarningSheet />
    </>
  );
}
