import { measureOpaqueBounds } from '../../scripts/illustrations/bounds';
import { createField, solvePoisson } from '../../scripts/illustrations/field';
import { flattenShape, measureBox, sampleLine } from '../../scripts/illustrations/geometry';
import { createRandom, scatterPoints } from '../../scripts/illustrations/random';
import { IMAGE_SIZE } from '../../scripts/illustrations/raster';
import { renderParts } from '../../scripts/illustrations/renderParts';

describe('paths', () => {
  test('a spline through the four compass points is a circle', () => {
    for (const [x, y] of flattenShape('100,0 0,100 -100,0 0,-100')) {
      expect(Math.hypot(x, y)).toBeCloseTo(100, 1);
    }
  });

  test('consecutive corners are joined by straight edges', () => {
    const box = measureBox(flattenShape('0,0! 100,0! 100,50! 0,50!'));

    expect([box.width, box.height]).toEqual([expect.closeTo(100), expect.closeTo(50)]);
  });

  test('a rounded corner stops short of its point', () => {
    expect(measureBox(flattenShape('0,0!20 100,-10! 100,10!')).left).toBeCloseTo(10, 0);
  });

  test('samples are equally spaced along SVG path data', () => {
    const xCoordinates = sampleLine('M0 0L10 0L100 0', 5).map(([x]) => Math.round(x));

    expect(xCoordinates).toEqual([0, 25, 50, 75, 100]);
  });

  test('relative SVG commands are rejected', () => {
    expect(() => flattenShape('M0 0l10 10')).toThrow('absolute M, L, C, Q and Z');
  });

  test('a point without a y coordinate is rejected', () => {
    expect(() => flattenShape('0,0 10,10 20')).toThrow('Odd number of coordinates');
  });
});

describe('scatterPoints', () => {
  test('returns only points inside the region', () => {
    const points = scatterPoints('0,0! 100,0! 0,100!', 200, createRandom(1));

    expect(points.filter(([x, y]) => x + y < 100)).toHaveLength(200);
  });

  test('rejects a region without area', () => {
    expect(() => scatterPoints('0,0! 100,0!', 1, createRandom(1))).toThrow('too little area');
  });
});

test('solvePoisson inflates a long strip to the height of its half-width', () => {
  const size = { width: 400, height: 80 };
  const strip = createField(size, (index) => {
    const [x, y] = [index % size.width, Math.floor(index / size.width)];
    return Number(x >= 10 && x < 390 && y >= 20 && y < 60);
  });

  const centerHeight = Math.sqrt(2 * solvePoisson(strip).values[40 * size.width + 200]);

  expect(Math.abs(centerHeight - 20)).toBeLessThan(1.5);
});

describe('renderParts', () => {
  const region = '300,150! 600,150! 600,300! 300,300!';
  const part = {
    name: 'body',
    outline: region,
    color: '#808080',
    markings: [
      { kind: 'spots', name: 'spots', region, count: 50, radius: [10, 30], color: '#ffffff' },
    ],
  };

  test('clips markings to the outline', async () => {
    const bounds = measureOpaqueBounds(await renderParts([part]), IMAGE_SIZE);

    expect(bounds).toEqual({ left: 0.25, top: 0.25, right: 0.5, bottom: 0.5 });
  });

  test('draws flukes on both sides of the tail stock', async () => {
    const flukes = { planform: 'swept', notch: [600, 225], chord: 90, lobeLength: 200, angle: 0 };

    const bounds = measureOpaqueBounds(await renderParts([{ ...part, flukes }]), IMAGE_SIZE);

    expect(bounds.top).toBeLessThan(0.25);
    expect(bounds.bottom).toBeGreaterThan(0.5);
  });

  test('is deterministic', async () => {
    const [firstPixels, secondPixels] = await Promise.all([
      renderParts([part]),
      renderParts([part]),
    ]);

    expect(firstPixels.equals(secondPixels)).toBe(true);
  });
});
