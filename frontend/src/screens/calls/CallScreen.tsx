import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { LightStatusBar } from '../../components/LightStatusBar';
import { getServices } from '../../services/services';
import { dismissCall, useCallStore, type Call } from '../../store/calls/callStore';
import { colors, sizes, spacing, withOpacity } from '../../theme';
import { CallActions } from './CallActions';
import { CallPortrait } from './CallPortrait';
import { CallStatus } from './CallStatus';
import { SelfView } from './SelfView';

const BACKGROUND_COLORS = [colors.primaryPressed, colors.heading] as const;
const HEADER_COLORS = [colors.scrim, withOpacity(colors.heading, 0)] as const;

function getRemoteVideoId({ phase, remoteMedia, remoteStreamId }: Call): string | null {
  const isVideoFlowing = phase === 'connected' && remoteMedia.isCameraOn && !remoteMedia.isInBackground;
  return isVideoFlowing ? remoteStreamId : null;
}

function CallView({ call }: { call: Call }): ReactElement {
  const { top } = useSafeAreaInsets();
  const { VideoView } = getServices().callDevice;
  const remoteVideoId = getRemoteVideoId(call);
  const localVideoId = call.phase !== 'ended' && call.localMedia.isCameraOn ? call.localStreamId : null;

  return (
    <LinearGradient colors={BACKGROUND_COLORS} locations={[0, 0.75]} style={styles.fill}>
      <LightStatusBar />
      {remoteVideoId !== null && <VideoView streamId={remoteVideoId} style={StyleSheet.absoluteFill} />}
      <View style={styles.fill}>
        {remoteVideoId === null ? (
          <View style={[styles.fill, { paddingTop: top }]}>
            <CallPortrait call={call} />
          </View>
        ) : (
          <LinearGradient
            colors={HEADER_COLORS}
            locations={[0.5, 1]}
            style={[styles.header, { paddingTop: top + spacing.md }]}
          >
            <AppText role="heading" variant="heading" color="surface" numberOfLines={1}>
              {call.profile.displayName}
            </AppText>
            <CallStatus call={call} align="left" />
          </LinearGradient>
        )}
        {localVideoId !== null && <SelfView streamId={localVideoId} isFrontCamera={call.isFrontCamera} />}
      </View>
      <CallActions call={call} />
    </LinearGradient>
  );
}

/** Shows the store's call, and leaves when the store has none. */
export function CallScreen(): ReactElement | null {
  const navigation = useNavigation();
  const call = useCallStore((state) => state.call);
  // The last call stays on screen while the screen fades out.
  const [displayedCall, setDisplayedCall] = useState(call);
  if (call !== null && call !== displayedCall) setDisplayedCall(call);

  // Android's Back button closes an ended call, and never abandons an active one.
  usePreventRemove(call !== null, () => call?.phase === 'ended' && dismissCall());

  const hasCall = call !== null;
  useEffect(() => {
    if (!hasCall) navigation.goBack();
  }, [hasCall, navigation]);

  return displayedCall && <CallView call={displayedCall} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: sizes.sheetGutter, paddingBottom: 2 * spacing.xxxl },
});
