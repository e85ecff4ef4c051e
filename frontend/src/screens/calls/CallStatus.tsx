import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { Call } from '../../store/calls/callStore';
import { spacing } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { DISTANCE_BAND_LABELS, LEANING_LABELS } from '../../utils/profileLabels';
import { getOutcomeText, getRemoteNotice } from './callTexts';

const SECOND_MS = 1000;

function CallTimer({ startedAtMs }: { startedAtMs: number }): ReactElement {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <AppText role="timer" color="surface" style={styles.timer}>
      {formatDuration(Math.max(0, nowMs - startedAtMs) / SECOND_MS)}
    </AppText>
  );
}

function getStatusText(call: Call): string {
  const { leaning, distanceBand } = call.profile;
  switch (call.phase) {
    case 'incoming':
      return [LEANING_LABELS[leaning], distanceBand && DISTANCE_BAND_LABELS[distanceBand]].filter(Boolean).join(' · ');
    case 'outgoing':
      return 'Ringing…';
    case 'reconnecting':
      return 'Reconnecting…';
    case 'ended':
      return getOutcomeText(call);
    default:
      return 'Connecting…';
  }
}

export function CallStatus({ call, align }: { call: Call; align: 'left' | 'center' }): ReactElement {
  const startedAtMs = call.phase === 'connected' ? call.connectedAtMs : null;
  const text = startedAtMs === null ? getStatusText(call) : getRemoteNotice(call);
  return (
    <View style={[styles.status, align === 'center' && styles.centered]}>
      {startedAtMs !== null && <CallTimer startedAtMs={startedAtMs} />}
      {text !== null && (
        <AppText accessibilityLiveRegion="polite" color="border" align={align}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs },
  centered: { alignItems: 'center' },
  timer: { fontVariant: ['tabular-nums'] },
});
