/** All coordinates and lengths are canvas units: 1200 × 600, with y pointing down. */
export type Point = readonly [x: number, y: number];

/**
 * A list of points that a smooth spline passes through, where `!` marks a corner and `!8` a
 * corner of a closed shape that is rounded over 8 units: `'40,310!8 300,240 900,300! 300,380'`.
 * SVG path data with absolute M, L, C, Q and Z also works.
 * A `shape`, `outline` or `region` is closed automatically; a `line` stays open.
 */
export type Path = string;

/** One path, or the union of several. */
export type Paths = Path | readonly Path[];

export type Range = readonly [minimum: number, maximum: number];

/** A linear opacity gradient between two points. */
export interface Fade {
  opaque: Point;
  transparent: Point;
}

export interface MarkingStyle {
  name: string;
  opacity?: number;
  /** Standard deviation of a Gaussian blur. */
  blur?: number;
  /** Amplitude of the noise that displaces the edges. */
  roughness?: number;
  /** Wavelength of the `roughness` noise. Default: 20. */
  grain?: number;
  fade?: Fade;
  /** Restricts the marking to this shape. */
  clip?: Paths;
  /** Selects another random layout. Default: a hash of `name`. */
  seed?: number;
}

/** Which ends of a line narrow to a point. */
export type Taper = 'both' | 'start' | 'end' | 'none';

interface Geometry {
  patch: { shape: Paths; color: string };
  stroke: { line: Paths; color: string; width: number; taper?: Taper };
  /** A cut in the skin: a mouth line, a blowhole or a crease. */
  groove: { line: Paths; width: number; taper?: Taper; color?: string };
  ridge: { line: Paths; width: number; taper?: Taper };
  /** Grooves interpolated between two guide lines that run in the same direction. */
  pleats: { firstLine: Path; lastLine: Path; count: number; width?: number; color?: string };
  /** Plates that span two guide lines that run in the same direction. */
  baleen: { gumLine: Path; fringeLine: Path; count: number; color: string };
  /** `elongation` is length over width (default: 1.5); `angle` is in degrees, clockwise. */
  spots: {
    region: Path;
    count: number;
    radius: Range;
    color: string;
    elongation?: number;
    angle?: number;
  };
  /** Fractal blotches. `size` is their wavelength; `coverage` and `softness` are 0 to 1. */
  mottling: {
    region: Path;
    color: string;
    size: number;
    coverage: number;
    softness?: number;
    feather?: number;
  };
  /** A `lineCount` of 2 draws paired tooth rakes. `spread` is the maximum deviation from `angle`. */
  scars: {
    region: Path;
    count: number;
    length: Range;
    color: string;
    width?: number;
    lineCount?: number;
    angle?: number;
    spread?: number;
  };
  wrinkles: { region: Path; count: number; length: Range; width?: number; angle?: number };
  tubercles: { line: Path; count: number; radius: Range; color?: string };
  /** Raised, rough crusts that fill `shape`. */
  callosities: { shape: Paths; color: string };
  barnacles: { region: Path; count: number; radius: Range; color?: string };
  /** `radius` is half the eye's length. */
  eye: { center: Point; radius: number; angle?: number };
}

export type MarkingOf<Kind extends keyof Geometry> = { kind: Kind } & MarkingStyle & Geometry[Kind];

export type Marking = { [Kind in keyof Geometry]: MarkingOf<Kind> }[keyof Geometry];

/** A broad swelling (positive `height`) or hollow (negative) that only the lighting reveals. */
export interface Contour {
  name: string;
  shape: Paths;
  height: number;
  blur: number;
}

export interface Flukes {
  planform: 'swept' | 'rounded' | 'slender' | 'triangular' | 'unnotched' | 'convex' | 'serrated';
  /** The point at which the body's outline ends. */
  notch: Point;
  /** Width of the flukes along the midline. */
  chord: number;
  /** Projected distance from the midline to the near tip. */
  lobeLength: number;
  /** Direction of the midline in degrees, clockwise from the right. */
  angle: number;
}

export interface Part {
  /** The part named `body` defines the body length. */
  name: string;
  outline: Paths;
  color: string;
  /** Fins and bumps fused to `outline` without a seam, by name. Each must overlap `outline`. */
  fins?: Readonly<Record<string, Paths>>;
  /** Painted with this part's `color` and `markings`. */
  flukes?: Flukes;
  /** Depth of the cross-section over its height: about 0.4 for a flipper. Default: 0.9. */
  roundness?: number;
  /** Slope added to the whole surface, positive to face it upwards. Default: 0. */
  tilt?: number;
  /** Blends the root of this part into the parts behind it. */
  rootFade?: Fade;
  /** Darkens a part on the animal's far side. */
  isFar?: boolean;
  contours?: readonly Contour[];
  /** Painted in order and clipped to the part. */
  markings?: readonly Marking[];
}

export interface Drawing {
  /** Accessibility description. */
  description: string;
  /** Ordered from back to front. */
  parts: readonly Part[];
  secondView?: { caption: string; parts: readonly Part[] };
}
