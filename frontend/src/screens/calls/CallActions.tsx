import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { requestBlock } from '../../store/blockStore';
import { acceptCall, declineCall, endCall, toggleSpeaker, updateLocalMedia } from '../../store/calls/callActions';
import { dismissCall, type Call } from '../../store/calls/callStore';
import { reportProfile } from '../../store/reportStore';
import { colors, radii, sizes, spacing } from '../../theme';
import { CallControl } from './CallControl';

function AnswerButtons({ call }: { call: Call }): ReactElement {
  const icon = call.mode === 'video' ? 'videocam-outline' : 'call-outline';
  return (
    <View style={[styles.row, styles.answerRow]}>
      <CallControl label="Decline" icon="call-outline" tone="danger" size="large" onPress={declineCall} />
      <CallControl label="Accept" icon={icon} tone="success" size="large" hasRipple onPress={() => void acceptCall()} />
    </View>
  );
}

function MediaControls({ call }: { call: Call }): ReactElement {
  const { isMuted, isCameraOn } = call.localMedia;
  return (
    <View style={styles.row}>
      <CallControl
        label="Mute"
        icon="mic-off-outline"
        isOn={isMuted}
        onPress={() => updateLocalMedia({ isMuted: !isMuted })}
      />
      <CallControl label="Speaker" icon="volume-high-outline" isOn={call.isSpeakerOn} onPress={toggleSpeaker} />
      {call.mode === 'video' && (
        <CallControl
          label="Camera"
          icon={isCameraOn ? 'videocam-outline' : 'videocam-off-outline'}
          isOn={isCameraOn}
          onPress={() => updateLocalMedia({ isCameraOn: !isCameraOn })}
        />
      )}
      <CallControl label="End" icon="call-outline" tone="danger" onPress={() => endCall('hung_up')} />
    </View>
  );
}

function EndedButtons({ call }: { call: Call }): ReactElement {
  async function handleBlock(): Promise<void> {
    if (await requestBlock(call.profile)) dismissCall();
  }

  return (
    <View style={styles.endedButtons}>
      <Button label="Done" variant="light" onPress={dismissCall} />
      <View style={styles.row}>
        <Button
          label="Report"
          icon="alert-circle-outline"
          variant="textOnDark"
          size="compact"
          onPress={() => reportProfile(call.profile)}
        />
        <Button
          label="Block"
          icon="ban-outline"
          variant="textOnDark"
          size="compact"
          onPress={() => void handleBlock()}
        />
      </View>
    </View>
  );
}

export function CallActions({ call }: { call: Call }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const hasControls = call.phase !== 'incoming' && call.phase !== 'ended';
  return (
    <View style={[styles.container, hasControls && styles.panel, { paddingBottom: Math.max(bottom, spacing.lg) }]}>
      {call.phase === 'incoming' && <AnswerButtons call={call} />}
      {hasControls && <MediaControls call={call} />}
      {call.phase === 'ended' && <EndedButtons call={call} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xl },
  panel: { borderTopLeftRadius: radii.xxl, borderTopRightRadius: radii.xxl, backgroundColor: colors.heading },
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  answerRow: { justifyContent: 'space-around', paddingBottom: spacing.xxl },
  endedButtons: { gap: spacing.sm, paddingHorizontal: sizes.sheetGutter },
});
