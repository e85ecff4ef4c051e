/** The messages between the app and a scene page. The app imports this file, so it must not import three.js. */
import type { CityCommand, CityEvent } from '../city/protocol';
import type { GameCommand, GameEvent } from '../games/protocol';

/** A command travels from the app to the page; an event travels from the page to the app. */
interface SceneProtocols {
  city: { command: CityCommand; event: CityEvent };
  busy_road: { command: GameCommand; event: GameEvent };
  horseshoes: { command: GameCommand; event: GameEvent };
}

export type SceneName = keyof SceneProtocols;
export type SceneCommand<Name extends SceneName> = SceneProtocols[Name]['command'];
export type SceneEvent<Name extends SceneName> = SceneProtocols[Name]['event'];

/** Stops and resumes the frame loop while another screen covers the page. */
export type LifecycleCommand = { type: 'scene.visibility'; isVisible: boolean };

export type LifecycleEvent =
  { type: 'scene.ready' } | { type: 'scene.context_lost' } | { type: 'scene.failed'; message: string };
