import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { iconSizes, spacing } from '../../theme';

interface UpgradeNoticeProps {
  icon: IconName;
  title: string;
  body: string;
  tone?: 'upgrade' | 'tint';
  children?: ReactNode;
}

export function UpgradeNotice({ icon, title, body, tone = 'upgrade', children }: UpgradeNoticeProps): ReactElement {
  return (
    <Card tone={tone} aria-live="polite" style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={iconSizes.xl} color={tone === 'tint' ? 'primary' : 'upgradeAccent'} />
        <AppText variant="name" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText>{body}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
