import { BackSide, Color, Mesh, ShaderMaterial, SphereGeometry, Vector3 } from 'three';

import type { Triple } from '../../engine/GeometryBuilder';

export interface SkyOptions {
  horizonColor: string;
  middleColor: string;
  zenithColor: string;
  glowColor: string;
  sunDirection: Triple;
  /** In radians; 0 leaves only the glow. */
  sunRadius: number;
  rayStrength: number;
  starStrength: number;
}

const VERTEX_SHADER = `
varying vec3 vDirection;
void main() {
  vDirection = position;
  gl_Position = (projectionMatrix * vec4(mat3(modelViewMatrix) * position, 1.0)).xyww;
}`;

const FRAGMENT_SHADER = `
uniform vec3 horizonColor, middleColor, zenithColor, glowColor, sunDirection;
uniform float sunRadius, rayStrength, starStrength, flash;
varying vec3 vDirection;
void main() {
  vec3 direction = normalize(vDirection);
  vec3 color = mix(horizonColor, middleColor, smoothstep(0.0, 0.2, direction.y));
  color = mix(color, zenithColor, smoothstep(0.14, 0.46, direction.y));

  vec3 offset = direction - sunDirection;
  float angle = length(offset);
  float aboveHorizon = smoothstep(-0.01, 0.06, direction.y);
  float rays = smoothstep(-0.15, 0.15, sin(atan(offset.y, offset.x) * 18.0)) * rayStrength * exp(-angle * 3.2);
  color = mix(color, glowColor, min(exp(-angle * angle * 20.0) * 0.85 + rays + flash * exp(-angle), 1.0) * aboveHorizon);

  vec3 discs = 1.0 - smoothstep(-0.002, 0.0, angle - sunRadius * vec3(1.0, 1.4, 1.9));
  color = mix(color, vec3(1.0, 0.89, 0.58), min(dot(discs, vec3(1.0, 0.14, 0.08)), 1.0) * aboveHorizon);

  vec3 cell = direction * 70.0;
  float noise = fract(sin(dot(floor(cell), vec3(12.9898, 78.233, 37.719))) * 43758.5453);
  float star = step(0.9, noise) * (1.0 - smoothstep(0.04, 0.15, length(fract(cell) - 0.5)));
  color += star * starStrength * smoothstep(0.22, 0.4, direction.y);

  gl_FragColor = vec4(color, 1.0);
  #include <colorspace_fragment>
}`;

export interface Sky {
  mesh: Mesh;
  /** Brightens the sky around the sun direction; `strength` is from 0 to 1. */
  setFlash(strength: number): void;
}

/** Creates a sky that is drawn at infinite distance, wherever the camera is. */
export function createSky(options: SkyOptions): Sky {
  const flash = { value: 0 };
  const material = new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    side: BackSide,
    depthWrite: false,
    uniforms: {
      horizonColor: { value: new Color(options.horizonColor) },
      middleColor: { value: new Color(options.middleColor) },
      zenithColor: { value: new Color(options.zenithColor) },
      glowColor: { value: new Color(options.glowColor) },
      sunDirection: { value: new Vector3(...options.sunDirection).normalize() },
      sunRadius: { value: options.sunRadius },
      rayStrength: { value: options.rayStrength },
      starStrength: { value: options.starStrength },
      flash,
    },
  });
  const mesh = new Mesh(new SphereGeometry(10, 16, 12), material);
  mesh.frustumCulled = false;
  // Drawn after the other opaque meshes, so the depth test skips the pixels that they cover.
  mesh.renderOrder = 1;
  return {
    mesh,
    setFlash(strength) {
      flash.value = strength;
    },
  };
}
