import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { UnderReviewNotice } from '../../components/UnderReviewNotice';
import { useIsOnline } from '../../store/connectivityStore';
import { GiftsReceived } from '../gifts/GiftsReceived';
import { PromotionCards } from '../promotions/PromotionCards';
import { UpgradeBanner } from '../upgrade/UpgradeBanner';
import { ProfileSummary } from './ProfileSummary';
import { UnsentEditNotice } from './UnsentEditNotice';

export function MyProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <Screen>
      <StackHeader
        title="My profile"
        trailing={
          <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
        }
      />
      {!isOnline && <OfflineBanner />}
      <ScreenScrollView>
        <ProfileSummary />
        <UnderReviewNotice onReplacePhoto={() => navigation.navigate('EditProfile')} />
        <UnsentEditNotice />
        <PromotionCards />
        <GiftsReceived />
        <UpgradeBanner />
      </ScreenScrollView>
    </Screen>
  );
}
