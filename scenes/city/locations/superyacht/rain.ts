import { BufferGeometry, Float32BufferAttribute, LineSegments, ShaderMaterial, type IUniform } from 'three';

import type { Random } from '../../../engine/random';

const DROP_COUNT = 1100;

const VERTEX_SHADER = `
uniform float time;
attribute float tail;
varying float vTail;
const vec3 VOLUME = vec3(34.0, 20.0, 34.0);
const vec3 VELOCITY = vec3(-4.0, -15.0, 2.0);
void main() {
  vec3 corner = cameraPosition - VOLUME * 0.5;
  vec3 drop = corner + mod(position * VOLUME + VELOCITY * time - corner, VOLUME);
  vTail = tail;
  gl_Position = projectionMatrix * viewMatrix * vec4(drop - VELOCITY * tail * 0.05, 1.0);
}`;

const FRAGMENT_SHADER = `
varying float vTail;
void main() {
  gl_FragColor = vec4(0.82, 0.88, 0.95, 0.55 * (1.0 - vTail));
}`;

/** Creates rain that fills a box around the camera. The vertex shader moves the drops. */
export function createRain(random: Random, time: IUniform<number>): LineSegments {
  const positions: number[] = [];
  const tails: number[] = [];
  for (let index = 0; index < DROP_COUNT; index += 1) {
    const position = [random(), random(), random()];
    positions.push(...position, ...position);
    tails.push(0, 1);
  }
  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('tail', new Float32BufferAttribute(tails, 1));
  const material = new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { time },
    transparent: true,
    depthWrite: false,
  });
  const rain = new LineSegments(geometry, material);
  rain.frustumCulled = false;
  return rain;
}
