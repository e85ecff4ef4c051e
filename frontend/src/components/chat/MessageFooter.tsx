import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConnectivityStore } from '../../store/connectivityStore';
import { iconSizes, spacing, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

export type DeliveryStatus = 'queued' | 'sent' | 'read';

const STATUS_ICONS: Record<DeliveryStatus, { name: IconName; color: ColorName; label: string }> = {
  queued: { name: 'time-outline', color: 'textMuted', label: 'Not sent yet' },
  sent: { name: 'checkmark', color: 'textMuted', label: 'Sent' },
  read: { name: 'checkmark-done', color: 'primary', label: 'Read' },
};

interface MessageFooterProps {
  text: string;
  isOwn: boolean;
  status?: DeliveryStatus;
}

export function MessageFooter({ text, isOwn, status }: MessageFooterProps): ReactElement {
  const icon = status && STATUS_ICONS[status];
  return (
    <View style={[styles.footer, isOwn && styles.ownFooter]}>
      <AppText variant="caption" color="textMuted">
        {text}
      </AppText>
      {icon && (
        <View accessible role="img" aria-label={icon.label}>
          <Icon name={icon.name} size={iconSizes.sm} color={icon.color} />
        </View>
      )}
    </View>
  );
}

export function QueuedMessageFooter(): ReactElement {
  const isSocketConnected = useConnectivityStore((state) => state.isSocketConnected);
  return <MessageFooter text={isSocketConnected ? 'Sending' : 'Waiting to send'} isOwn status="queued" />;
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  ownFooter: { justifyContent: 'flex-end' },
});
