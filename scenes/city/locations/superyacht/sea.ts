import { Color, Mesh, PlaneGeometry, ShaderMaterial, type IUniform } from 'three';

const SEA_LEVEL = -4.6;
const SEA_RADIUS = 150;

const VERTEX_SHADER = `
uniform float time;
varying vec3 vPosition;
varying float vHeight;
float getCrest(vec2 point, vec2 frequency, float speed) {
  return 1.0 - 2.0 * abs(sin((dot(point, frequency) - time * speed) * 0.5));
}
void main() {
  // Squaring the grid concentrates the vertices near the yacht.
  vec2 point = position.xz * (0.3 + 0.7 * abs(position.xz)) * ${SEA_RADIUS.toFixed(1)};
  point += sin(point.yx * 1.7) * 0.45;
  vHeight = getCrest(point + sin(point.yx * 0.11) * 5.0, vec2(0.07, 0.27), 1.2) * 0.55
    + getCrest(point, vec2(-0.26, 0.15), 0.9) * 0.33
    + sin(point.x * 0.7 + point.y * 0.5 + time * 1.6) * 0.1;
  float amplitude = 2.6 + 3.2 * smoothstep(14.0, 60.0, length(point * vec2(1.0, 0.6)));
  vPosition = vec3(point.x, vHeight * amplitude, point.y);
  gl_Position = projectionMatrix * modelViewMatrix * vec4(vPosition, 1.0);
}`;

const FRAGMENT_SHADER = `
uniform vec3 troughColor, crestColor, foamColor, horizonColor;
uniform float flash;
varying vec3 vPosition;
varying float vHeight;
void main() {
  vec3 normal = normalize(cross(dFdx(vPosition), dFdy(vPosition)));
  float light = max(dot(normal, normalize(vec3(0.5, 0.7, -0.4))), 0.0);
  vec3 color = mix(troughColor, crestColor, smoothstep(-0.8, 0.6, vHeight)) * (0.55 + light * (0.8 + flash));
  float ripple = sin(vPosition.x * 2.1 + sin(vPosition.z * 1.7)) * 0.03;
  color = mix(color, foamColor, smoothstep(0.4, 0.43, vHeight + ripple) * 0.85);
  color = mix(color, foamColor, (1.0 - smoothstep(0.0, 0.02, abs(vHeight + ripple - 0.24))) * 0.22);
  color = mix(color, horizonColor, smoothstep(35.0, ${SEA_RADIUS.toFixed(1)}, length(vPosition.xz)));
  gl_FragColor = vec4(color, 1.0);
  #include <colorspace_fragment>
}`;

export function createSea(horizonColor: string, time: IUniform<number>, flash: IUniform<number>): Mesh {
  const material = new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: {
      time,
      flash,
      troughColor: { value: new Color('#12304a') },
      crestColor: { value: new Color('#2c6c80') },
      foamColor: { value: new Color('#c3d6d9') },
      horizonColor: { value: new Color(horizonColor) },
    },
  });
  const sea = new Mesh(new PlaneGeometry(2, 2, 100, 100).rotateX(-Math.PI / 2), material);
  sea.position.y = SEA_LEVEL;
  sea.frustumCulled = false;
  return sea;
}
