import type { CallDevice, LocalMedia, PeerConnection, PeerHandlers, SessionDescription } from '../services/callDevice';

class FakePeerConnection implements PeerConnection {
  connectionState: PeerConnection['connectionState'] = 'new';
  signalingState = 'stable';
  remoteDescription: SessionDescription | null = null;
  createOffer = async () => ({ sdp: 'offer-sdp' });
  createAnswer = async () => ({ sdp: 'answer-sdp' });
  addIceCandidate = jest.fn(async () => undefined);
  setConfiguration = jest.fn();
  close = jest.fn();

  constructor(readonly handlers: PeerHandlers) {}

  async setLocalDescription({ type }: SessionDescription): Promise<void> {
    this.signalingState = type === 'offer' ? 'have-local-offer' : 'stable';
  }

  async setRemoteDescription(description: SessionDescription): Promise<void> {
    this.remoteDescription = description;
    this.signalingState = description.type === 'offer' ? 'have-remote-offer' : 'stable';
  }

  setConnectionState(state: PeerConnection['connectionState']): void {
    this.connectionState = state;
    this.handlers.onConnectionStateChange();
  }
}

export const fakeMedia = {
  streamId: 'local-stream',
  setTrackEnabled: jest.fn(),
  setFacingMode: jest.fn(async () => undefined),
  createPeerConnection: jest.fn((_configuration, handlers: PeerHandlers) => new FakePeerConnection(handlers)),
  release: jest.fn(),
} satisfies LocalMedia;

export const fakeCallDevice = {
  requestPermission: jest.fn(async (_permission: string): Promise<boolean> => true),
  openMedia: jest.fn(async () => fakeMedia),
  setRinging: jest.fn(),
  setSpeakerOn: jest.fn(),
  VideoView: () => null,
} satisfies CallDevice;

export function getPeerConnection(): FakePeerConnection {
  const result = fakeMedia.createPeerConnection.mock.results.at(-1);
  if (result?.type !== 'return') throw new Error('createPeerConnection has not returned a connection');
  return result.value;
}
