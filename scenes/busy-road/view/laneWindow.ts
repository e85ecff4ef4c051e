import { Group, Mesh, MeshBasicMaterial, SphereGeometry } from 'three';

import { createLitMesh } from '../../games/lighting';
import { isTrainApproaching } from '../rules/game';
import { getLane, getVehicleColumn, type TrafficLane } from '../rules/lanes';
import { createGroundGeometry, SIGNAL_LAMP_POSITIONS } from './ground';
import { createVehicleModel } from './vehicles';

const ROW_RADIUS = 14;
const SIGNAL_FLASHES_PER_SECOND = 6;

const lampGeometry = new SphereGeometry(0.12, 10, 8);
const lampMaterial = new MeshBasicMaterial({ color: '#ff4a3a' });

interface LaneView {
  group: Group;
  ground: Mesh;
  update?(timeSeconds: number): void;
}

interface LaneWindow {
  group: Group;
  update(seed: number, centerRow: number, timeSeconds: number): void;
}

/** Keeps the lanes within ROW_RADIUS of the camera in the scene and releases the others. */
export function createLaneWindow(): LaneWindow {
  const group = new Group();
  const viewsByRow = new Map<number, LaneView>();
  let currentSeed: number | null = null;

  function update(seed: number, centerRow: number, timeSeconds: number): void {
    for (const [row, view] of viewsByRow) {
      if (seed !== currentSeed || Math.abs(row - centerRow) > ROW_RADIUS) {
        view.group.removeFromParent();
        view.ground.geometry.dispose();
        viewsByRow.delete(row);
      }
    }
    currentSeed = seed;

    for (let row = centerRow - ROW_RADIUS; row <= centerRow + ROW_RADIUS; row += 1) {
      let view = viewsByRow.get(row);
      if (view === undefined) {
        view = createLaneView(seed, row);
        viewsByRow.set(row, view);
        group.add(view.group);
      }
      view.update?.(timeSeconds);
    }
  }

  return { group, update };
}

function createLaneView(seed: number, row: number): LaneView {
  const lane = getLane(seed, row);
  const ground = createLitMesh(createGroundGeometry(seed, row));
  const group = new Group().add(ground);
  group.position.z = -row;
  if (lane.kind === 'grass') {
    return { group, ground };
  }

  const traffic = lane.vehicles.map((vehicle, index) => {
    const model = createVehicleModel(vehicle.kind, row * 3 + index);
    model.rotation.y = lane.velocity > 0 ? 0 : Math.PI;
    group.add(model);
    return { vehicle, model };
  });
  const updateSignal = lane.kind === 'railway' ? addSignalLamps(group, lane) : null;

  return {
    group,
    ground,
    update(timeSeconds) {
      for (const { vehicle, model } of traffic) {
        model.position.x = getVehicleColumn(lane, vehicle, timeSeconds);
      }
      updateSignal?.(timeSeconds);
    },
  };
}

/** Adds the lit lamps of a railway signal to `group` and returns the function that flashes them in turn. */
function addSignalLamps(group: Group, lane: TrafficLane): (timeSeconds: number) => void {
  const lamps = SIGNAL_LAMP_POSITIONS.map((position) => {
    const lamp = new Mesh(lampGeometry, lampMaterial);
    lamp.position.set(...position);
    return lamp;
  });
  group.add(...lamps);

  return (timeSeconds) => {
    const litIndex = Math.floor(timeSeconds * SIGNAL_FLASHES_PER_SECOND) % 2;
    const isActive = isTrainApproaching(lane, timeSeconds);
    lamps.forEach((lamp, index) => {
      lamp.visible = isActive && index % 2 === litIndex;
    });
  };
}
