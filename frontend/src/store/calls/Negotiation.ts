import type { CandidateSignal, DescriptionSignal, IceConfiguration } from '../../api/generated/schema';
import type { IceCandidate, LocalMedia, PeerConnection } from '../../services/callDevice';

type NegotiationSignal = DescriptionSignal | CandidateSignal;

interface NegotiationOptions {
  media: LocalMedia;
  configuration: IceConfiguration;
  /** Only the caller offers, so two offers never cross. */
  isCaller: boolean;
  sendSignal(signal: NegotiationSignal): void;
  onRemoteStream(streamId: string): void;
  onConnectedChange(isConnected: boolean): void;
  onFailure(): void;
}

/** Exchanges descriptions and candidates for one peer connection, and restarts ICE when its route breaks. */
export class Negotiation {
  private readonly connection: PeerConnection;
  private readonly earlyCandidates: IceCandidate[] = [];
  /** Each step waits for the one before it, because signals arrive while descriptions are being applied. */
  private lastStep = Promise.resolve();

  constructor(private readonly options: NegotiationOptions) {
    this.connection = options.media.createPeerConnection(options.configuration, {
      onCandidate: ({ candidate, sdpMid = null, sdpMLineIndex = null }) =>
        options.sendSignal({ kind: 'candidate', candidate, sdpMid, sdpMLineIndex }),
      onRemoteStream: options.onRemoteStream,
      onConnectionStateChange: () => this.handleConnectionStateChange(),
    });
    this.sendOffer();
  }

  /** Continues after either device has reconnected to the server, when earlier signals may have been lost. */
  resume(configuration: IceConfiguration): void {
    this.connection.setConfiguration(configuration);
    if (this.connection.connectionState !== 'connected') this.sendOffer();
  }

  receiveSignal(signal: NegotiationSignal): void {
    this.enqueueStep(() => (signal.kind === 'candidate' ? this.addCandidate(signal) : this.applyDescription(signal)));
  }

  close(): void {
    this.connection.close();
  }

  private enqueueStep(step: () => Promise<void>): void {
    this.lastStep = this.lastStep.then(step).catch(this.options.onFailure);
  }

  private handleConnectionStateChange(): void {
    const state = this.connection.connectionState;
    if (state === 'connected') this.options.onConnectedChange(true);
    if (state === 'disconnected' || state === 'failed') {
      this.options.onConnectedChange(false);
      this.sendOffer();
    }
  }

  private sendOffer(): void {
    if (!this.options.isCaller) return;
    this.enqueueStep(async () =>
      this.sendDescription('offer', await this.connection.createOffer({ iceRestart: true })),
    );
  }

  private async sendDescription(kind: DescriptionSignal['kind'], { sdp = '' }: { sdp?: string }): Promise<void> {
    // Applying the description starts its candidates, which must not overtake it.
    this.options.sendSignal({ kind, sdp });
    await this.connection.setLocalDescription({ type: kind, sdp });
  }

  private async applyDescription({ kind, sdp }: DescriptionSignal): Promise<void> {
    const isExpected =
      kind === 'offer' ? !this.options.isCaller : this.connection.signalingState === 'have-local-offer';
    if (!isExpected) return;
    await this.connection.setRemoteDescription({ type: kind, sdp });
    for (const candidate of this.earlyCandidates.splice(0)) await this.addCandidate(candidate);
    if (kind === 'offer') await this.sendDescription('answer', await this.connection.createAnswer());
  }

  private async addCandidate({ candidate, sdpMid, sdpMLineIndex }: IceCandidate): Promise<void> {
    if (this.connection.remoteDescription === null) {
      this.earlyCandidates.push({ candidate, sdpMid, sdpMLineIndex });
      return;
    }
    // A candidate from before an ICE restart is refused, which does not affect the other candidates.
    await Promise.allSettled([this.connection.addIceCandidate({ candidate, sdpMid, sdpMLineIndex })]);
  }
}
