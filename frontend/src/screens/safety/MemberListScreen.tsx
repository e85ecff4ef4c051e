import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { getListProps } from '../../components/listProps';
import { ListStateView } from '../../components/ListStateView';
import { MemberRowsSkeleton } from '../../components/MemberRowsSkeleton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useCachedList } from '../../hooks/useCachedList';
import type { CachedList } from '../../store/cachedList';
import { colors, radii, sizes, spacing } from '../../theme';
import { getDisplayName, type MemberReference } from '../../utils/memberName';

const ROW_HEIGHT = 70;

interface MemberListScreenProps<Item> {
  title: string;
  introduction: string;
  list: CachedList<Item>;
  empty: EmptyStateProps;
  errorTitle: string;
  getDetail(item: Item): string;
  renderAction(item: Item): ReactNode;
}

/** These members' photos are not visible to the viewer, so an initial stands for each. */
function Monogram({ displayName }: Pick<MemberReference, 'displayName'>): ReactElement {
  return (
    <View aria-hidden style={styles.monogram}>
      {displayName === null ? (
        <Icon name="person-outline" color="textMuted" />
      ) : (
        <AppText variant="name" color="textMuted">
          {Array.from(displayName)[0]}
        </AppText>
      )}
    </View>
  );
}

/** The layout that Blocked members and Recent senders share. */
export function MemberListScreen<Item extends MemberReference>({
  title,
  introduction,
  list,
  empty,
  errorTitle,
  getDetail,
  renderAction,
}: MemberListScreenProps<Item>): ReactElement {
  const result = useCachedList(list);
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <StackHeader title={title} />
      <ListStateView
        list={result}
        skeleton={<MemberRowsSkeleton />}
        empty={<EmptyState {...empty} />}
        errorTitle={errorTitle}
        hasTabBar={false}
      >
        <FlashList
          {...getListProps(result)}
          data={result.items}
          keyExtractor={({ userId }) => userId}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          ListHeaderComponent={
            <AppText color="textMuted" style={styles.introduction}>
              {introduction}
            </AppText>
          }
          renderItem={({ item }) => (
            <Card style={[styles.row, styles.rowSpacing]}>
              <Monogram displayName={item.displayName} />
              <View style={styles.text}>
                <AppText variant="name" numberOfLines={1}>
                  {getDisplayName(item)}
                </AppText>
                <AppText variant="small" color="textMuted">
                  {getDetail(item)}
                </AppText>
              </View>
              {renderAction(item)}
            </Card>
          )}
        />
      </ListStateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingTop: spacing.md },
  introduction: { marginBottom: spacing.lg },
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  rowSpacing: { marginBottom: spacing.sm },
  text: { flex: 1 },
  monogram: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
});
