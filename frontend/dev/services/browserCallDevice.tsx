import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CallMode } from '../../src/api/generated/schema';
import type { CallDevice, CallPermission, LocalMedia, VideoViewProps } from '../../src/services/callDevice';

const streamsById = new Map<string, MediaStream>();

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

async function requestPermission(permission: CallPermission): Promise<boolean> {
  try {
    stopTracks(await navigator.mediaDevices.getUserMedia(permission === 'camera' ? { video: true } : { audio: true }));
    return true;
  } catch {
    return false;
  }
}

async function openMedia(mode: CallMode): Promise<LocalMedia> {
  const localStream = await navigator.mediaDevices.getUserMedia({ audio: true, video: mode === 'video' });
  streamsById.set(localStream.id, localStream);
  // A phone plays remote audio by itself; a browser needs an element.
  const audioElement = new Audio();
  audioElement.autoplay = true;

  return {
    streamId: localStream.id,
    setTrackEnabled(kind, isEnabled) {
      const tracks = kind === 'audio' ? localStream.getAudioTracks() : localStream.getVideoTracks();
      tracks.forEach((track) => (track.enabled = isEnabled));
    },
    setFacingMode: async (facingMode) => localStream.getVideoTracks()[0]?.applyConstraints({ facingMode }),
    createPeerConnection(configuration, { onCandidate, onRemoteStream, onConnectionStateChange }) {
      const connection = new RTCPeerConnection(configuration);
      localStream.getTracks().forEach((track) => connection.addTrack(track, localStream));
      connection.onicecandidate = ({ candidate }) => candidate && onCandidate(candidate);
      connection.onconnectionstatechange = onConnectionStateChange;
      connection.ontrack = ({ streams: [remoteStream] }) => {
        if (!remoteStream) return;
        streamsById.set(remoteStream.id, remoteStream);
        audioElement.srcObject = remoteStream;
        onRemoteStream(remoteStream.id);
      };
      return connection;
    },
    release() {
      stopTracks(localStream);
      audioElement.srcObject = null;
      streamsById.clear();
    },
  };
}

function VideoView({ streamId, isMirrored, style }: VideoViewProps): ReactElement {
  function attachStream(video: HTMLVideoElement | null): void {
    const stream = streamsById.get(streamId) ?? null;
    if (video && video.srcObject !== stream) video.srcObject = stream;
  }
  const transform = isMirrored ? 'scaleX(-1)' : undefined;
  return (
    <View style={style}>
      <video
        ref={attachStream}
        autoPlay
        muted
        playsInline
        style={{ width: '100%', height: '100%', objectFit: 'cover', transform }}
      />
    </View>
  );
}

/** A browser has neither a ringtone nor an earpiece. */
export const browserCallDevice: CallDevice = {
  requestPermission,
  openMedia,
  setRinging: () => undefined,
  setSpeakerOn: () => undefined,
  VideoView,
};
