import { layOutCurve } from './curveLayout';

const layoutOf = (amounts) =>
  layOutCurve(
    amounts.map((cents) => ({ cents, projected: true })),
    300,
  );

test.each([
  ['far above zero, it fits the curve', [1_306_718, 1_618_718], [1_300_000, 1_650_000]],
  ['far below zero, it fits the curve', [-900_000, -700_000], [-900_000, -700_000]],
  ['within a swing of zero, it shows zero', [200_000, 480_000], [0, 500_000]],
  ['across zero, it shows both sides', [380_770, -19_230], [-50_000, 400_000]],
  ['small change stays small', [10_000_000, 10_000_500], [9_500_000, 10_550_000]],
  ['an empty account still has a scale', [0, 0], [0, 100]],
  ['unknown days are left out', [null, 50, 60], [0, 100]],
])('the scale: %s', (_case, amounts, [low, high]) => expect(layoutOf(amounts)).toMatchObject({ low, high }));
