export type CityLocationName = 'endless_city' | 'toy_forest' | 'superyacht';
export type KioskGame = 'busy_road' | 'horseshoes';

/** A point on the ground, in metres. */
export interface GroundPoint {
  x: number;
  z: number;
}

export interface CityMember {
  userId: string;
  displayName: string;
  gender: 'man' | 'woman';
}

export type CityCommand =
  /** Builds `location` and puts the viewer's avatar at `position`. A repeat only moves the avatar. */
  | { type: 'enter'; location: CityLocationName; viewer: CityMember; position: GroundPoint }
  /** Replaces the set of other members. An avatar appears with its first position. */
  | { type: 'members'; members: CityMember[] }
  | { type: 'positions'; positions: (GroundPoint & { userId: string })[] }
  | { type: 'bubble'; bubbleId: string; userId: string; body: string };

export type CityEvent =
  | { type: 'entered' }
  | { type: 'moved'; position: GroundPoint }
  | { type: 'member_pressed'; userId: string }
  | { type: 'bubble_pressed'; bubbleId: string }
  | { type: 'kiosk_pressed'; game: KioskGame };
