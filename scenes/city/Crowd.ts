import { postEvent } from '../bridge/pageBridge';
import { Avatar } from './avatars/Avatar';
import { getNearestCopy } from './coordinates';
import { createButton } from './overlay/elements';
import { Label } from './overlay/Label';
import { PositionTrack } from './PositionTrack';
import type { CityMember, GroundPoint } from './protocol';

export interface Figure {
  avatar: Avatar;
  label: Label;
}

interface RemoteFigure extends Figure {
  track: PositionTrack;
  onPress(): void;
}

/** The other members of the scene. */
export class Crowd {
  readonly figures = new Map<string, RemoteFigure>();
  private members: CityMember[] = [];

  constructor(private readonly period: number) {}

  setMembers(members: CityMember[]): void {
    this.members = members;
    for (const [userId, figure] of this.figures) {
      if (!members.some((member) => member.userId === userId)) {
        figure.label.remove();
        this.figures.delete(userId);
      }
    }
  }

  setPosition(userId: string, position: GroundPoint, timeMs: number): void {
    const figure = this.figures.get(userId);
    if (figure !== undefined) {
      figure.track.addSample(position, timeMs);
      return;
    }
    const member = this.members.find((candidate) => candidate.userId === userId);
    if (member === undefined) {
      return;
    }
    const onPress = (): void => postEvent<'city'>({ type: 'member_pressed', userId });
    this.figures.set(userId, {
      avatar: new Avatar(member, position),
      label: new Label(createButton('city-tag', member.displayName, onPress)),
      track: new PositionTrack(position, timeMs, this.period),
      onPress,
    });
  }

  update(viewerPosition: GroundPoint, timeMs: number, frameSeconds: number): void {
    for (const { avatar, track } of this.figures.values()) {
      const position = getNearestCopy(track.getPosition(timeMs), viewerPosition, this.period);
      // A switch to another copy of the world is not a movement, so it must not turn or animate the avatar.
      avatar.position = getNearestCopy(avatar.position, position, this.period);
      avatar.moveTo(position, frameSeconds);
    }
  }
}
