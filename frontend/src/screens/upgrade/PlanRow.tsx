import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { choiceStyles } from '../../components/choiceStyles';
import { RadioIndicator } from '../../components/RadioIndicator';
import type { PlanOffer } from '../../services/billing';
import { radii, spacing, stateStyles } from '../../theme';
import { formatMonthlyPrice, formatPrice, PLANS } from '../../utils/plans';

export const PLAN_ROW_HEIGHT = 48;

interface PlanRowProps {
  offer: PlanOffer;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanRow({ offer, isSelected, isDisabled, onPress }: PlanRowProps): ReactElement {
  const { name } = PLANS[offer.plan];
  const monthlyPrice = formatMonthlyPrice(offer);
  return (
    <Pressable
      role="radio"
      aria-label={[name, formatPrice(offer), monthlyPrice].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        choiceStyles.box,
        styles.row,
        isSelected && choiceStyles.selected,
        pressed && stateStyles.pressed,
      ]}
    >
      <RadioIndicator isSelected={isSelected} />
      <View style={styles.description}>
        <AppText variant="label">{name}</AppText>
        {monthlyPrice !== null && (
          <AppText variant="caption" color="textMuted">
            {monthlyPrice}
          </AppText>
        )}
      </View>
      <AppText variant="button" align="right" style={styles.price}>
        {formatPrice(offer)}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: PLAN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xl,
  },
  price: { minWidth: 64 },
});
