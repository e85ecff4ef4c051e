import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrowsingGate } from '../../components/BrowsingGate';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListStateView } from '../../components/ListStateView';
import { NameAndAge } from '../../components/NameAndAge';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useCachedList } from '../../hooks/useCachedList';
import type { StackScreenProps } from '../../navigation/routes';
import { useIsBrowsingLocked } from '../../store/privacyStore';
import { profileDetailLists } from '../../store/profileDetailStore';
import { useMe } from '../../store/sessionStore';
import { borderWidths, colors } from '../../theme';
import { ProfileSkeleton } from './ProfileSkeleton';
import { ProfileView } from './ProfileView';

function ProfileDetailContent({ userId }: { userId: string }): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const list = useCachedList(profileDetailLists.getList(userId));
  const isOwn = useMe().userId === userId;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const [detail] = list.items;
  const hasTitle = detail !== undefined && isNameHidden;

  return (
    <Screen edges={[]}>
      <View style={[styles.header, { paddingTop: insets.top }, hasTitle && styles.raisedHeader]}>
        <StackHeader
          trailing={
            detail &&
            !isOwn && <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setIsMenuOpen(true)} />
          }
        >
          {hasTitle && <NameAndAge accessible role="heading" profile={detail.profile} style={styles.title} />}
        </StackHeader>
      </View>
      <ListStateView
        list={list}
        hasTabBar={false}
        skeleton={<ProfileSkeleton />}
        errorTitle="We couldn’t load this profile"
        empty={
          <EmptyState
            art="search"
            title="This profile isn’t available"
            body="There are plenty of others to meet."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        }
      >
        {detail && (
          <ProfileView
            detail={detail}
            isOwn={isOwn}
            isMenuOpen={isMenuOpen}
            onMenuClose={() => setIsMenuOpen(false)}
            onNameHiddenChange={setIsNameHidden}
          />
        )}
      </ListStateView>
    </Screen>
  );
}

export function ProfileDetailScreen({ route }: StackScreenProps<'ProfileDetail'>): ReactElement {
  if (!useIsBrowsingLocked()) return <ProfileDetailContent userId={route.params.userId} />;
  return (
    <Screen>
      <StackHeader />
      <BrowsingGate hasTabBar={false}>{null}</BrowsingGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: borderWidths.thin, borderBottomColor: colors.transparent },
  title: { alignSelf: 'center' },
  raisedHeader: { borderBottomColor: colors.border, backgroundColor: colors.surface },
});
