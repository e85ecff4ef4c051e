import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CallMode, IceConfiguration } from '../api/generated/schema';

export type CallPermission = 'microphone' | 'camera';

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

/** The part of the standard `RTCPeerConnection` that a call uses. */
export interface PeerConnection {
  readonly connectionState: 'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';
  readonly signalingState: string;
  readonly remoteDescription: object | null;
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  setConfiguration(configuration: IceConfiguration): void;
  close(): void;
}

export interface PeerHandlers {
  onCandidate(candidate: IceCandidate): void;
  onRemoteStream(streamId: string): void;
  onConnectionStateChange(): void;
}

/** The open microphone and, in a video call, the camera. */
export interface LocalMedia {
  streamId: string;
  setTrackEnabled(kind: 'audio' | 'video', isEnabled: boolean): void;
  setFacingMode(facingMode: 'user' | 'environment'): Promise<void>;
  /** Returns a connection that sends this media. */
  createPeerConnection(configuration: IceConfiguration, handlers: PeerHandlers): PeerConnection;
  release(): void;
}

export interface VideoViewProps {
  streamId: string;
  isMirrored?: boolean;
  /** Draws this video above another one. */
  isOverlay?: boolean;
  style: StyleProp<ViewStyle>;
}

export interface CallDevice {
  requestPermission(permission: CallPermission): Promise<boolean>;
  openMedia(mode: CallMode): Promise<LocalMedia>;
  /** Plays the ringtone with vibration (`incoming`), the ringback tone (`outgoing`) or nothing. */
  setRinging(direction: 'incoming' | 'outgoing' | null): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
  VideoView: ComponentType<VideoViewProps>;
}
