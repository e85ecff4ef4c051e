import { Mesh, MeshBasicMaterial, PlaneGeometry } from 'three';

import type { Triple } from '../../engine/GeometryBuilder';
import type { SceneryBuilder } from './SceneryBuilder';
import { createCanvasTexture } from './textures';

const TEXTURE_HEIGHT = 96;
const TEXT_COLOR = '#fff0c2';

interface SignOptions {
  position: Triple;
  width: number;
  height: number;
  backgroundColor: string;
}

/** Adds a lettered board that faces +z. Each sign costs one draw call. */
export function addSign(builder: SceneryBuilder, text: string, options: SignOptions): void {
  const { position, width, height, backgroundColor } = options;
  const textureWidth = Math.round((TEXTURE_HEIGHT * width) / height);
  const map = createCanvasTexture(textureWidth, TEXTURE_HEIGHT, (context) => {
    context.fillStyle = backgroundColor;
    context.fillRect(0, 0, textureWidth, TEXTURE_HEIGHT);
    context.strokeStyle = TEXT_COLOR;
    context.lineWidth = 3;
    context.strokeRect(6, 6, textureWidth - 12, TEXTURE_HEIGHT - 12);
    context.fillStyle = TEXT_COLOR;
    context.font = 'bold 58px Georgia, serif';
    context.textAlign = 'center';
    context.textBaseline = 'middle';
    context.fillText(text, textureWidth / 2, TEXTURE_HEIGHT / 2 + 3, textureWidth - 36);
  });
  map.anisotropy = 4;
  const sign = new Mesh(new PlaneGeometry(width, height), new MeshBasicMaterial({ map }));
  sign.position.set(...position);
  builder.addObject(sign);
}
