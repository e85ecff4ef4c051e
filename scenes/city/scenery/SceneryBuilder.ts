import { Matrix4, Vector3, type Object3D } from 'three';

import { createMatrix, GeometryBuilder, type Triple } from '../../engine/GeometryBuilder';
import type { Obstacle } from '../collision';

export interface LightPool {
  x: number;
  z: number;
  radius: number;
  hexColor: string;
}

export interface SceneryContent {
  obstacles: Obstacle[];
  haloPositions: Vector3[];
  lightPools: LightPool[];
  objects: Object3D[];
}

export const LAMP_COLOR = '#ffe3a1';

/** Collects the static content of a location. `createSceneryGroup` turns it into a few meshes. */
export class SceneryBuilder {
  constructor(
    /** Lit geometry that also receives the light pools. */
    readonly solid = new GeometryBuilder(),
    /** Lit geometry that is too tall for the light pools, which are projected from above. */
    readonly walls = new GeometryBuilder(),
    /** Unlit geometry: windows and bulbs. */
    readonly emissive = new GeometryBuilder(),
    readonly content: SceneryContent = { obstacles: [], haloPositions: [], lightPools: [], objects: [] },
    private readonly matrix = new Matrix4(),
    private readonly yaw = 0,
  ) {}

  /** Returns a builder for the same scenery whose origin is at (`x`, `z`), rotated by `yaw`. */
  withOrigin(x: number, z: number, yaw = 0): SceneryBuilder {
    const transform = { position: [x, 0, z], rotation: [0, yaw, 0] } as const;
    return new SceneryBuilder(
      this.solid.withTransform(transform),
      this.walls.withTransform(transform),
      this.emissive.withTransform(transform),
      this.content,
      this.matrix.clone().multiply(createMatrix(transform)),
      this.yaw + yaw,
    );
  }

  /** Adds an obstacle at the origin. */
  addObstacle(shape: Partial<Pick<Obstacle, 'width' | 'depth' | 'radius' | 'height'>>): void {
    const { x, z } = this.transformPoint([0, 0, 0]);
    this.content.obstacles.push({ x, z, yaw: this.yaw, width: 0, depth: 0, radius: 0, height: 1, ...shape });
  }

  addHalo(position: Triple): void {
    this.content.haloPositions.push(this.transformPoint(position));
  }

  /** Lights the surfaces within `radius` of the origin. */
  addLightPool(radius: number, hexColor = '#ffb866'): void {
    const { x, z } = this.transformPoint([0, 0, 0]);
    this.content.lightPools.push({ x, z, radius, hexColor });
  }

  /** Adds an object that needs a material of its own. */
  addObject(object: Object3D): void {
    object.applyMatrix4(this.matrix);
    this.content.objects.push(object);
  }

  private transformPoint(position: Triple): Vector3 {
    return new Vector3(...position).applyMatrix4(this.matrix);
  }
}
