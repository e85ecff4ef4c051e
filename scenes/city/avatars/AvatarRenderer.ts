import { Color, Group, InstancedMesh, Matrix4, MeshMatcapMaterial, type Material } from 'three';

import { createMatrix, GeometryBuilder } from '../../engine/GeometryBuilder';
import { createContactShadows } from '../scenery/contactShadows';
import { createCanvasTexture } from '../scenery/textures';
import type { Avatar } from './Avatar';
import { ACCESSORY_PARTS, BODY_PARTS, type Part } from './parts';

/** The server's MAX_MEMBERS_PER_INSTANCE. */
const MAX_AVATAR_COUNT = 50;

/** A matcap lights the figures from the camera's side, so faces are legible in every location. */
function createAvatarMaterial(): Material {
  const matcap = createCanvasTexture(64, 64, (context) => {
    const gradient = context.createRadialGradient(40, 20, 4, 34, 28, 38);
    gradient.addColorStop(0, '#fffaf0');
    gradient.addColorStop(0.55, '#eedcd0');
    gradient.addColorStop(1, '#8f8098');
    context.fillStyle = gradient;
    context.fillRect(0, 0, 64, 64);
  });
  return new MeshMatcapMaterial({ matcap, vertexColors: true });
}

/** Draws every avatar with one instanced mesh per part, so the draw call count does not grow with the members. */
export class AvatarRenderer {
  readonly root = new Group();
  private readonly meshes = new Map<Part, InstancedMesh>();
  private readonly shadows = createContactShadows(MAX_AVATAR_COUNT);
  private readonly color = new Color();
  private readonly matrix = new Matrix4();

  constructor() {
    const material = createAvatarMaterial();
    for (const part of [...BODY_PARTS, ...Object.values(ACCESSORY_PARTS)]) {
      const builder = new GeometryBuilder();
      part.addShapes(builder);
      const mesh = new InstancedMesh(builder.build(), material, MAX_AVATAR_COUNT * part.joints.length);
      mesh.setColorAt(0, this.color);
      this.meshes.set(part, mesh);
    }
    for (const mesh of [...this.meshes.values(), this.shadows]) {
      mesh.frustumCulled = false;
      this.root.add(mesh);
    }
  }

  update(avatars: Avatar[]): void {
    const meshes = [...this.meshes.values(), this.shadows];
    for (const mesh of meshes) {
      mesh.count = 0;
    }
    for (const avatar of avatars.slice(0, MAX_AVATAR_COUNT)) {
      this.addInstances(avatar);
    }
    for (const mesh of meshes) {
      mesh.instanceMatrix.needsUpdate = true;
      if (mesh.instanceColor !== null) {
        mesh.instanceColor.needsUpdate = true;
      }
    }
  }

  private addInstances(avatar: Avatar): void {
    const { accessories, colors } = avatar.appearance;
    const parts = [...BODY_PARTS, ...accessories.map((accessory) => ACCESSORY_PARTS[accessory])];
    const rootMatrix = createMatrix(avatar.getRootTransform());
    const pose = avatar.getPose();
    for (const [part, mesh] of this.meshes) {
      for (const joint of parts.includes(part) ? part.joints : []) {
        mesh.setMatrixAt(mesh.count, this.matrix.multiplyMatrices(rootMatrix, createMatrix(pose[joint])));
        mesh.setColorAt(mesh.count, this.color.set(colors[part.color]));
        mesh.count += 1;
      }
    }
    const { x, z } = avatar.position;
    this.shadows.setMatrixAt(this.shadows.count, createMatrix({ position: [x, 0, z], scale: [1.5, 1, 1.5] }));
    this.shadows.count += 1;
  }
}
