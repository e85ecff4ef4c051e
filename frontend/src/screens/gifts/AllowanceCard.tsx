import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAvailability } from '../../api/errorText';
import type { GiftAllowance } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { radii, spacing } from '../../theme';

interface AllowanceCardProps {
  allowance: GiftAllowance;
  now: Date;
}

export function AllowanceCard({ allowance, now }: AllowanceCardProps): ReactElement {
  const { dailyCount, remainingCount, availableAt } = allowance;
  const iconCount = useIsNarrowScreen() ? 0 : dailyCount;
  return (
    <Card tone="tint" style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label" color="primary">
          {`${remainingCount} of ${dailyCount} free gifts left today`}
        </AppText>
        {availableAt !== null && (
          <AppText variant="small">{`You can send another ${formatAvailability(availableAt, now)}.`}</AppText>
        )}
      </View>
      {Array.from({ length: iconCount }, (_, index) => (
        <Icon key={index} name="gift-outline" color={index < remainingCount ? 'primary' : 'primaryBorder'} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
});
