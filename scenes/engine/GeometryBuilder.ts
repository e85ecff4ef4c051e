import {
  BoxGeometry,
  BufferAttribute,
  BufferGeometry,
  Color,
  CylinderGeometry,
  Euler,
  Matrix4,
  Quaternion,
  SphereGeometry,
  Vector3,
  type ColorRepresentation,
} from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

export type Triple = readonly [x: number, y: number, z: number];

export interface Transform {
  position?: Triple;
  /** Euler angles in radians. */
  rotation?: Triple;
  scale?: Triple;
}

export interface PartOptions extends Transform {
  color: ColorRepresentation;
}

export function createMatrix({ position = [0, 0, 0], rotation = [0, 0, 0], scale = [1, 1, 1] }: Transform): Matrix4 {
  const quaternion = new Quaternion().setFromEuler(new Euler(...rotation));
  return new Matrix4().compose(new Vector3(...position), quaternion, new Vector3(...scale));
}

/**
 * Merges coloured primitives into one geometry, which a material with `vertexColors` draws in one draw call.
 * Every primitive is centred on its `position`.
 */
export class GeometryBuilder {
  constructor(
    private readonly parts: BufferGeometry[] = [],
    private readonly parentMatrix = new Matrix4(),
  ) {}

  /** Returns a builder that adds to the same geometry, in the coordinate system of `transform`. */
  withTransform(transform: Transform): GeometryBuilder {
    return new GeometryBuilder(this.parts, this.parentMatrix.clone().multiply(createMatrix(transform)));
  }

  addGeometry(geometry: BufferGeometry, options: PartOptions): void {
    const part = geometry.index === null ? geometry.clone() : geometry.toNonIndexed();
    part.deleteAttribute('uv');
    part.applyMatrix4(this.parentMatrix.clone().multiply(createMatrix(options)));

    const color = new Color(options.color);
    const colors = new Float32Array(part.getAttribute('position').count * 3);
    for (let offset = 0; offset < colors.length; offset += 3) {
      color.toArray(colors, offset);
    }
    part.setAttribute('color', new BufferAttribute(colors, 3));
    this.parts.push(part);
  }

  addBox(size: Triple, options: PartOptions): void {
    this.addGeometry(new BoxGeometry(...size), options);
  }

  /** A `topRadius` of 0 gives a cone. */
  addCylinder(radius: number, height: number, options: PartOptions & { topRadius?: number; segments?: number }): void {
    const { topRadius = radius, segments = 10 } = options;
    this.addGeometry(new CylinderGeometry(topRadius, radius, height, segments), options);
  }

  addSphere(radius: number, options: PartOptions & { segments?: number }): void {
    const { segments = 8 } = options;
    this.addGeometry(new SphereGeometry(radius, segments, Math.ceil(segments * 0.7)), options);
  }

  build(): BufferGeometry {
    return this.parts.length === 0 ? new BufferGeometry() : mergeGeometries(this.parts);
  }
}
