import type { CityCommand, GroundPoint } from '@porchlight/scenes/city/protocol';
import { shallow } from 'zustand/shallow';

import { ApiError } from '../api/ApiError';
import { fetchCityLocations } from '../api/city';
import type {
  CityBubbleEvent,
  CityJoinedEvent,
  CityLocation,
  CityMember,
  CityRemovalReason,
  CitySnapshotEvent,
} from '../api/generated/schema';
import { onSocketStatusChange, send, subscribe } from '../api/socket';
import { createEmitter } from '../utils/createEmitter';
import { onMemberRemoved } from './memberRemoval';
import { createMemberStore } from './memberStore';

const MAX_RECENT_BUBBLE_COUNT = 20;

export interface RecentBubble {
  bubbleId: string;
  sender: CityMember;
  body: string;
}

export type CityConnection =
  | { status: 'joining' }
  | { status: 'joined' }
  | { status: 'refused'; error: ApiError }
  | { status: 'removed'; reason: CityRemovalReason };

interface CityState {
  /** Null outside the city. */
  location: CityLocation | null;
  connection: CityConnection;
  /** The latest `city.joined`. It outlasts a dropped socket. */
  admission: CityJoinedEvent | null;
  members: CityMember[];
  nearbyMembers: CityMember[];
  /** What other members said within the chat radius, newest first. It stays reportable after they leave. */
  recentBubbles: RecentBubble[];
  bubbleDraft: string;
}

/** Positions change ten times a second and only the scene draws them, so no component selects from this store. */
interface PositionState {
  viewerPosition: GroundPoint | null;
  snapshot: CitySnapshotEvent['positions'];
}

const INITIAL_STATE: CityState = {
  location: null,
  connection: { status: 'joining' },
  admission: null,
  members: [],
  nearbyMembers: [],
  recentBubbles: [],
  bubbleDraft: '',
};
const INITIAL_POSITIONS: PositionState = { viewerPosition: null, snapshot: [] };

export const useCityStore = createMemberStore(INITIAL_STATE);
const positionStore = createMemberStore(INITIAL_POSITIONS);
const commandEmitter = createEmitter<CityCommand>();

/** Counts are live, so they are not persisted. */
export const useCityCountStore = createMemberStore<Partial<Record<CityLocation, number>>>({});

export const onSceneCommand = commandEmitter.subscribe;

/** A failure clears the counts, so that the picker shows none instead of old ones. */
export async function refreshCityCounts(): Promise<void> {
  const items = await fetchCityLocations().then(
    (page) => page.items,
    () => [],
  );
  useCityCountStore.setState(Object.fromEntries(items.map((item) => [item.location, item.memberCount])), true);
}

/** Joins the current location again, at the viewer's latest position. */
export function rejoinCity(): void {
  const { location } = useCityStore.getState();
  if (location === null) return;
  useCityStore.setState({ connection: { status: 'joining' } });
  send({ type: 'city.join', location, position: positionStore.getState().viewerPosition });
}

export function enterCity(location: CityLocation): void {
  useCityStore.setState({ location });
  rejoinCity();
}

export function leaveCity(): void {
  send({ type: 'city.leave' });
  useCityStore.setState(INITIAL_STATE);
  positionStore.setState(INITIAL_POSITIONS);
}

export function setBubbleDraft(bubbleDraft: string): void {
  useCityStore.setState({ bubbleDraft });
}

export function moveViewer(position: GroundPoint): void {
  positionStore.setState({ viewerPosition: position });
  if (useCityStore.getState().connection.status === 'joined') send({ type: 'city.move', ...position, y: 0 });
}

function emitViewer(): void {
  const { admission } = useCityStore.getState();
  const { viewerPosition } = positionStore.getState();
  if (admission === null || viewerPosition === null) return;
  commandEmitter.emit({
    type: 'enter',
    location: admission.location,
    viewer: admission.viewer,
    position: viewerPosition,
  });
}

function emitPositions(): void {
  const { snapshot } = positionStore.getState();
  const positions = useCityStore.getState().members.flatMap(({ userId }, index) => {
    const entry = snapshot[index];
    return entry === undefined ? [] : [{ userId, x: entry[0], z: entry[1] }];
  });
  commandEmitter.emit({ type: 'positions', positions });
}

/** Emits the commands that bring a newly loaded page up to date. */
export function replaySceneState(): void {
  emitViewer();
  commandEmitter.emit({ type: 'members', members: useCityStore.getState().members });
  emitPositions();
}

function setViewerPosition({ x, z }: GroundPoint): void {
  positionStore.setState({ viewerPosition: { x, z } });
  emitViewer();
}

function setMembers(members: CityMember[]): void {
  const memberIds = new Set(members.map((member) => member.userId));
  useCityStore.setState(({ nearbyMembers }) => ({
    members,
    nearbyMembers: nearbyMembers.filter((member) => memberIds.has(member.userId)),
  }));
  positionStore.setState({ snapshot: [] });
  commandEmitter.emit({ type: 'members', members });
}

function endConnection(connection: CityConnection): void {
  useCityStore.setState({ connection });
  setMembers([]);
}

function handleJoined(admission: CityJoinedEvent): void {
  if (admission.location !== useCityStore.getState().location) return;
  useCityStore.setState({ admission, connection: { status: 'joined' } });
  setViewerPosition(admission.position);
}

function handleSnapshot({ positions }: CitySnapshotEvent): void {
  positionStore.setState({ snapshot: positions });
  emitPositions();
  const { members, nearbyMembers } = useCityStore.getState();
  const nextNearbyMembers = members.filter((_, index) => positions[index]?.[2]);
  if (!shallow(nextNearbyMembers, nearbyMembers)) useCityStore.setState({ nearbyMembers: nextNearbyMembers });
}

function handleBubble({ bubbleId, senderId, body }: CityBubbleEvent): void {
  commandEmitter.emit({ type: 'bubble', bubbleId, userId: senderId, body });
  const { members, recentBubbles } = useCityStore.getState();
  const sender = members.find((member) => member.userId === senderId);
  if (sender === undefined) return;
  useCityStore.setState({
    recentBubbles: [{ bubbleId, sender, body }, ...recentBubbles].slice(0, MAX_RECENT_BUBBLE_COUNT),
  });
}

function handleSocketStatusChange(isConnected: boolean): void {
  // A member who was removed returns only on request, or two devices would take the place from each other.
  if (useCityStore.getState().connection.status === 'removed') return;
  if (isConnected) {
    rejoinCity();
  } else {
    endConnection({ status: 'joining' });
  }
}

/** Ignores the events that were in flight when the viewer left. */
function ignoreUnlessJoined<Event>(listener: (event: Event) => void): (event: Event) => void {
  return (event) => {
    if (useCityStore.getState().connection.status === 'joined') listener(event);
  };
}

export function subscribeToCityEvents(): void {
  subscribe('city.joined', handleJoined);
  subscribe(
    'city.members',
    ignoreUnlessJoined(({ members }) => setMembers(members)),
  );
  subscribe('city.snapshot', ignoreUnlessJoined(handleSnapshot));
  subscribe('city.bubble', ignoreUnlessJoined(handleBubble));
  subscribe(
    'city.corrected',
    ignoreUnlessJoined(({ position }) => setViewerPosition(position)),
  );
  subscribe(
    'city.removed',
    ignoreUnlessJoined(({ reason }) => endConnection({ status: 'removed', reason })),
  );
  subscribe('error', ({ eventType, error, status }) => {
    const isJoinRefused = eventType === 'city.join' && useCityStore.getState().location !== null;
    if (isJoinRefused) endConnection({ status: 'refused', error: new ApiError(error, status) });
  });
  onSocketStatusChange(handleSocketStatusChange);
  onMemberRemoved((userId, scope) => {
    if (scope !== 'everywhere') return;
    useCityStore.setState(({ recentBubbles }) => ({
      recentBubbles: recentBubbles.filter((bubble) => bubble.sender.userId !== userId),
    }));
  });
}
