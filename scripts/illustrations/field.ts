/** A scalar value per pixel, in row-major order. */
export interface Field {
  width: number;
  height: number;
  values: Float32Array;
}

const COARSEST_GRID_SIZE = 16;
const RELAXATION_PASS_COUNT = 36;
const OVER_RELAXATION = 1.6;

export function smoothStep(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

export function createField(
  { width, height }: { width: number; height: number },
  getValue: (index: number) => number,
): Field {
  const values = new Float32Array(width * height);
  for (let index = 0; index < values.length; index++) values[index] = getValue(index);
  return { width, height, values };
}

/** Returns 0 for an `index` outside the field. */
export function readValue(field: Field, index: number): number {
  return field.values[index] ?? 0;
}

/** Box-blurs each row and transposes the result, so that two calls blur both axes. */
function blurRowsAndTranspose({ width, height, values }: Field, radius: number): Field {
  const blurred = new Float32Array(values.length);
  for (let y = 0; y < height; y++) {
    let sum = 0;
    for (let x = -radius; x < width; x++) {
      if (x + radius < width) sum += values[y * width + x + radius] ?? 0;
      if (x > radius) sum -= values[y * width + x - radius - 1] ?? 0;
      if (x >= 0) blurred[x * height + y] = sum / (2 * radius + 1);
    }
  }
  return { width: height, height: width, values: blurred };
}

/** Approximates a Gaussian blur of `deviation` pixels with three box blurs. */
export function blurField(field: Field, deviation: number): Field {
  const radius = Math.max(1, Math.round(deviation - 0.5));
  let blurred = field;
  for (let pass = 0; pass < 6; pass++) blurred = blurRowsAndTranspose(blurred, radius);
  return blurred;
}

function halveField(field: Field): Field {
  const size = { width: Math.floor(field.width / 2), height: Math.floor(field.height / 2) };
  return createField(size, (index) => {
    const source = 2 * (Math.floor(index / size.width) * field.width + (index % size.width));
    const upperSum = readValue(field, source) + readValue(field, source + 1);
    const lowerSum =
      readValue(field, source + field.width) + readValue(field, source + field.width + 1);
    return (upperSum + lowerSum) / 4;
  });
}

function estimateFromCoarseGrid(coverage: Field): Field {
  if (Math.min(coverage.width, coverage.height) < COARSEST_GRID_SIZE) {
    return createField(coverage, () => 0);
  }
  const coarse = solvePoisson(halveField(coverage));
  return createField(coverage, (index) => {
    if (readValue(coverage, index) === 0) return 0;
    const [x, y] = [(index % coverage.width) >> 1, Math.floor(index / coverage.width) >> 1];
    // The solution scales with the square of the grid's resolution.
    return 4 * readValue(coarse, y * coarse.width + x);
  });
}

/**
 * Solves ∇²u = -1 inside a silhouette, with u = 0 outside it. The surface z = √(2u) inflates the
 * silhouette: a long strip becomes a circular cylinder.
 */
export function solvePoisson(coverage: Field): Field {
  const solution = estimateFromCoarseGrid(coverage);
  const { width, values } = solution;
  const interior: number[] = [];
  for (let index = width; index < values.length - width; index++) {
    if (readValue(coverage, index) > 0) interior.push(index);
  }
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    // The last passes are plain Gauss-Seidel, which removes pixel-scale error fastest.
    const factor = pass < RELAXATION_PASS_COUNT - 6 ? OVER_RELAXATION : 1;
    for (const index of interior) {
      const neighborSum =
        (values[index - 1] ?? 0) +
        (values[index + 1] ?? 0) +
        (values[index - width] ?? 0) +
        (values[index + width] ?? 0);
      // A partly covered pixel is pulled towards 0, which places the edge between pixel centres.
      const target = (neighborSum + 1) / (2 + 2 / (coverage.values[index] ?? 1));
      const current = values[index] ?? 0;
      values[index] = current + factor * (target - current);
    }
  }
  return solution;
}
