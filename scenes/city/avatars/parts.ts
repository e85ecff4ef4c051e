import { CapsuleGeometry, SphereGeometry, TorusGeometry } from 'three';

import type { GeometryBuilder, Triple } from '../../engine/GeometryBuilder';
import type { Accessory, Appearance } from './appearance';

export type Joint = 'body' | 'head' | 'leftArm' | 'rightArm' | 'leftLeg' | 'rightLeg';

/** A part's vertex colours are multiplied by the member's `color`, so WHITE shows that colour unchanged. */
export interface Part {
  joints: Joint[];
  color: keyof Appearance['colors'];
  addShapes(builder: GeometryBuilder): void;
}

const WHITE = '#ffffff';
const SHADE = '#c9c2bd';
const DARK = '#4a3a34';
const HEAD_RADIUS = 0.33;
const HEAD_CENTER = 0.3;
const SIDES = [-1, 1];

function addEllipsoid(builder: GeometryBuilder, position: Triple, scale: Triple, color = WHITE): void {
  builder.addSphere(1, { position, scale, color, segments: 10 });
}

function addCapsule(builder: GeometryBuilder, radius: number, length: number, y: number, scale?: Triple): void {
  builder.addGeometry(new CapsuleGeometry(radius, length, 3, 10), { position: [0, y, 0], scale, color: WHITE });
}

function addHairCap(builder: GeometryBuilder): void {
  builder.addGeometry(new SphereGeometry(HEAD_RADIUS + 0.03, 14, 8, 0, Math.PI * 2, 0, Math.PI * 0.56), {
    position: [0, HEAD_CENTER + 0.01, -0.005],
    rotation: [-0.68, 0, 0],
    color: WHITE,
  });
}

function addFringe(builder: GeometryBuilder): void {
  addHairCap(builder);
  for (const side of SIDES) {
    const lock = builder.withTransform({ position: [side * 0.17, 0.5, 0.19], rotation: [0, side * 0.5, -side * 0.65] });
    addEllipsoid(lock, [0, 0, 0], [0.2, 0.09, 0.1]);
  }
}

function addHead(builder: GeometryBuilder): void {
  builder.addSphere(HEAD_RADIUS, { position: [0, HEAD_CENTER, 0], color: WHITE, segments: 14 });
  builder.addSphere(0.04, { position: [0, 0.25, 0.325], color: '#f5ddd2', segments: 6 });
  builder.addGeometry(new TorusGeometry(0.07, 0.013, 4, 8, Math.PI * 0.7), {
    position: [0, 0.225, 0.305],
    rotation: [0.35, 0, Math.PI * 1.15],
    color: '#9c4040',
  });
  for (const side of SIDES) {
    const defaults = { segments: 6, color: WHITE };
    builder.addSphere(0.04, {
      ...defaults,
      position: [side * 0.12, 0.32, 0.295],
      scale: [1, 1.35, 0.6],
      color: '#1c1412',
    });
    builder.addSphere(0.055, { ...defaults, position: [side * 0.19, 0.22, 0.235], color: '#ffc0b8' });
    builder.addSphere(0.06, { ...defaults, position: [side * 0.32, 0.28, 0] });
  }
}

export const BODY_PARTS: Part[] = [
  { joints: ['head'], color: 'skin', addShapes: addHead },
  { joints: ['body'], color: 'top', addShapes: (builder) => addCapsule(builder, 0.24, 0.24, 0.98, [1.05, 1, 0.8]) },
  {
    joints: ['body'],
    color: 'bottom',
    addShapes: (builder) => addEllipsoid(builder, [0, 0.7, 0], [0.26, 0.17, 0.2]),
  },
  { joints: ['leftArm', 'rightArm'], color: 'top', addShapes: (builder) => addCapsule(builder, 0.08, 0.3, -0.17) },
  {
    joints: ['leftArm', 'rightArm'],
    color: 'skin',
    addShapes: (builder) => builder.addSphere(0.08, { position: [0, -0.43, 0], color: WHITE, segments: 7 }),
  },
  {
    joints: ['leftLeg', 'rightLeg'],
    color: 'legs',
    addShapes(builder) {
      addCapsule(builder, 0.1, 0.42, -0.28);
      addEllipsoid(builder, [0, -0.6, 0.045], [0.115, 0.085, 0.18], '#7d6252');
    },
  },
];

function defineHair(addShapes: Part['addShapes']): Part {
  return { joints: ['head'], color: 'hair', addShapes };
}

export const ACCESSORY_PARTS: Record<Accessory, Part> = {
  shortHair: defineHair(addHairCap),
  sweptHair: defineHair((builder) => {
    addHairCap(builder);
    addEllipsoid(
      builder.withTransform({ position: [0.04, 0.58, 0.15], rotation: [0.2, 0, -0.2] }),
      [0, 0, 0],
      [0.25, 0.11, 0.18],
    );
  }),
  longHair: defineHair((builder) => {
    addFringe(builder);
    addEllipsoid(builder, [0, 0.08, -0.17], [0.33, 0.42, 0.2]);
    SIDES.forEach((side) => addEllipsoid(builder, [side * 0.29, 0.14, 0.01], [0.1, 0.32, 0.14]));
  }),
  bobHair: defineHair((builder) => {
    addFringe(builder);
    addEllipsoid(builder, [0, 0.23, -0.1], [0.4, 0.28, 0.3]);
  }),
  bun: defineHair((builder) => {
    addFringe(builder);
    addEllipsoid(builder, [0, 0.68, -0.15], [0.16, 0.15, 0.16]);
  }),
  ponytail: defineHair((builder) => {
    addFringe(builder);
    addEllipsoid(builder, [0, 0.48, -0.35], [0.1, 0.1, 0.1], SHADE);
    addEllipsoid(builder, [0, 0.22, -0.44], [0.12, 0.29, 0.11]);
  }),
  beard: defineHair((builder) => addEllipsoid(builder, [0, 0.11, 0.1], [0.26, 0.16, 0.21])),
  cowboyHat: {
    joints: ['head'],
    color: 'hat',
    addShapes(builder) {
      const hat = builder.withTransform({ position: [0, 0.54, -0.02], rotation: [-0.16, 0, 0] });
      addEllipsoid(hat, [0, 0, 0], [0.46, 0.04, 0.54]);
      for (const side of SIDES) {
        addEllipsoid(
          hat.withTransform({ position: [side * 0.43, 0.05, 0], rotation: [0, 0, side * 0.6] }),
          [0, 0, 0],
          [0.16, 0.03, 0.36],
        );
      }
      hat.addCylinder(0.3, 0.26, { position: [0, 0.14, 0], topRadius: 0.23, color: WHITE, segments: 12 });
      hat.addCylinder(0.305, 0.06, { position: [0, 0.06, 0], topRadius: 0.29, color: DARK, segments: 12 });
    },
  },
  cap: {
    joints: ['head'],
    color: 'accent',
    addShapes(builder) {
      addEllipsoid(builder, [0, 0.49, -0.01], [0.355, 0.23, 0.365]);
      addEllipsoid(builder, [0, 0.47, 0.32], [0.24, 0.03, 0.22], SHADE);
    },
  },
  skirt: {
    joints: ['body'],
    color: 'bottom',
    addShapes(builder) {
      const shape = { scale: [1, 1, 0.9], segments: 12 } as const;
      builder.addCylinder(0.4, 0.46, { ...shape, position: [0, 0.61, 0], topRadius: 0.23, color: WHITE });
      builder.addCylinder(0.26, 0.06, { ...shape, position: [0, 0.85, 0], scale: [1, 1, 0.82], color: DARK });
    },
  },
  vest: {
    joints: ['body'],
    color: 'accent',
    addShapes(builder) {
      addEllipsoid(builder, [0, 1.02, -0.07], [0.255, 0.29, 0.165]);
      SIDES.forEach((side) => addEllipsoid(builder, [side * 0.145, 1.02, 0.02], [0.13, 0.29, 0.2]));
    },
  },
  scarf: {
    joints: ['body'],
    color: 'accent',
    addShapes(builder) {
      addEllipsoid(builder, [0, 1.28, 0], [0.23, 0.08, 0.21]);
      addEllipsoid(builder, [0.06, 1.14, 0.18], [0.07, 0.15, 0.04]);
    },
  },
};
