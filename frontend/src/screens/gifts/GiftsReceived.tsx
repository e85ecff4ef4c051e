import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { ReceivedGift } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GiftDisc } from '../../components/GiftDisc';
import { getPagingProps } from '../../components/listProps';
import { RetryCard } from '../../components/RetryCard';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { useCachedList } from '../../hooks/useCachedList';
import { receivedGifts } from '../../store/giftStore';
import { radii, sizes, spacing, stateStyles } from '../../theme';
import { findGift } from '../../utils/giftCatalog';
import { navigateToProfile } from '../../utils/memberNavigation';
import { formatCappedCount } from '../../utils/text';

const DISC_SIZE = 80;
const EMPTY_DISC_SIZE = 56;
const SKELETON_KEYS = [0, 1, 2, 3];

function ReceivedGiftCell({ gift: { catalogCode, profile } }: { gift: ReceivedGift }): ReactElement {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${findGift(catalogCode)?.name ?? 'A gift'} from ${profile.displayName}`}
      onPress={() => navigateToProfile(navigation, profile.userId)}
      style={({ pressed }) => [styles.cell, pressed && stateStyles.pressed]}
    >
      <GiftDisc code={catalogCode} size={DISC_SIZE} />
      <AppText variant="caption" color="textMuted" style={styles.from}>
        From
      </AppText>
      <AppText variant="smallStrong" color="heading" numberOfLines={1}>
        {profile.displayName}
      </AppText>
    </Pressable>
  );
}

export function GiftsReceived(): ReactElement {
  const list = useCachedList(receivedGifts);

  function renderGifts(): ReactElement {
    if (list.items.length > 0) {
      return (
        <View style={styles.fullBleed}>
          <FlashList
            horizontal
            data={list.items}
            keyExtractor={(gift) => gift.id}
            renderItem={({ item }) => <ReceivedGiftCell gift={item} />}
            showsHorizontalScrollIndicator={false}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            {...getPagingProps(list)}
          />
        </View>
      );
    }
    if (list.isLoaded) {
      return (
        <Card style={styles.row}>
          <GiftDisc code="heart-box" size={EMPTY_DISC_SIZE} />
          <AppText variant="small" color="textMuted" style={styles.emptyText}>
            No gifts yet. Sending one from someone’s profile is a nice way to start.
          </AppText>
        </Card>
      );
    }
    if (list.failure) return <RetryCard title="We couldn’t load your gifts." onRetry={list.refresh} />;
    return (
      <View accessible role="progressbar" aria-label="Loading gifts" style={styles.row}>
        {SKELETON_KEYS.map((key) => (
          <Skeleton key={key} width={DISC_SIZE} height={DISC_SIZE} radius={radii.full} />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Gifts received"
        detail={
          list.totalCount
            ? `${formatCappedCount(list.totalCount)} ${list.totalCount === 1 ? 'gift' : 'gifts'}`
            : undefined
        }
      />
      {renderGifts()}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginVertical: spacing.xs },
  fullBleed: { marginHorizontal: -sizes.gutter },
  list: { paddingLeft: sizes.gutter, paddingRight: sizes.gutter - spacing.md },
  cell: { width: DISC_SIZE, marginRight: spacing.md, alignItems: 'center' },
  from: { marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  emptyText: { flex: 1 },
});
