import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { TitleHeader } from '../components/TitleHeader';
import { useAccountStore } from '../store/sessionStore';

/** Fills a route that a navigator needs and that has no screen yet. Delete this file with its last use. */
export function UnregisteredScreen(): ReactElement {
  const { name } = useRoute();
  const hasProfile = useAccountStore(({ me }) => Boolean(me?.profile));
  return (
    <Screen>
      {hasProfile ? (
        <TabHeader overline="Porchlight" title={name} />
      ) : (
        <TitleHeader overline="Porchlight" title={name} />
      )}
    </Screen>
  );
}
