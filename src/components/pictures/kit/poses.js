// A leg is [knee x, knee y, ankle x, ankle y, tilt of the foot], measured from the hip.
export const POSES = {
  stand: { hipHeight: 64, near: [0, 30, -2, 58, 0], far: [4, 30, 5, 58, 0] },
  walk: { hipHeight: 61, near: [15, 27, 23, 54, -10], far: [-9, 28, -26, 50, 28] },
  jog: { hipHeight: 62, near: [25, 18, 25, 48, 0], far: [-14, 26, -41, 36, 68] },
  sit: { hipHeight: 34, near: [30, 0, 28, 28, 0], far: [30, -2, 33, 27, 0], seated: true },
  wheel: { hipHeight: 38, near: [30, 0, 33, 26, 0], far: [27, -2, 30, 25, 0], seated: true },
  ground: { hipHeight: 8, near: [27, -18, 44, 2, 0], far: [27, -19, 47, 1, 0], seated: true },
};

// An arm is [elbow x, elbow y, hand x, hand y], measured from the shoulder.
export const GESTURES = {
  down: [-1, 21, 2, 42],
  back: [-9, 19, -12, 40],
  forward: [6, 20, 20, 35],
  lap: [4, 21, 25, 28],
  knee: [12, 15, 32, 13],
  hold: [2, 21, 22, 15],
  table: [10, 18, 32, 17],
  offer: [9, 19, 29, 11],
  reach: [18, -3, 29, -22],
  phone: [-9, 14, 2, -11],
  bump: [2, 22, 21, 33],
  raise: [9, 18, 21, 2],
  pump: [-16, 13, -2, 27],
  rest: [6, 17, 22, 17],
};
