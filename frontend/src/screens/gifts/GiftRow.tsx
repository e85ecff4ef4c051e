import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GiftCode } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GiftDisc } from '../../components/GiftDisc';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme';
import { GIFTS } from '../../utils/giftCatalog';

const DISC_SIZE = 64;
const NARROW_DISC_SIZE = 48;

interface GiftRowProps {
  code: GiftCode;
  isDisabled: boolean;
  onSend: () => void;
}

export function GiftRow({ code, isDisabled, onSend }: GiftRowProps): ReactElement {
  const { name, tagline } = GIFTS[code];
  const isNarrow = useIsNarrowScreen();
  return (
    <Card style={styles.row}>
      <GiftDisc code={code} size={isNarrow ? NARROW_DISC_SIZE : DISC_SIZE} />
      <View style={styles.text}>
        <AppText variant="name">{name}</AppText>
        <AppText variant="small" color="textMuted">
          {tagline}
        </AppText>
      </View>
      <Button
        label="Send"
        accessibilityLabel={`Send ${name}`}
        variant="tint"
        size="compact"
        isDisabled={isDisabled}
        onPress={onSend}
        style={!isNarrow && styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  button: { minWidth: 76 },
});
