import type { FlukingFrequency, MonthRange, RegionOccurrence } from '@/types/species';

import type { DepthBand } from './depth';

export const UNDOCUMENTED_TEXT = 'Not well documented';

const FEET_PER_METRE = 3.28084;
const POUNDS_PER_KILOGRAM = 2.20462;
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** A metric figure and its imperial equivalent. */
export interface Measurement {
  value: string;
  unit: string;
  imperial: string;
}

/** Rounds and groups thousands without Intl, whose output on Hermes depends on the OS. */
function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatDepth(depthM: number): string {
  return `${formatInteger(depthM)} m`;
}

export function formatDepthBand(band: DepthBand | null): string {
  if (!band) {
    return UNDOCUMENTED_TEXT;
  }
  return band.minM === band.maxM
    ? formatDepth(band.maxM)
    : `${formatInteger(band.minM)}–${formatDepth(band.maxM)}`;
}

/** A converted figure gets three significant digits at most, so that it claims no false precision. */
function roundConversion(value: number): number {
  return Number(value.toPrecision(3));
}

export function formatDepthInFeet(depthM: number): string {
  return `${formatInteger(roundConversion(depthM * FEET_PER_METRE))} ft`;
}

export function formatDepthBandInFeet({ minM, maxM }: DepthBand): string {
  const maxText = formatDepthInFeet(maxM);
  return minM === maxM
    ? maxText
    : `${formatInteger(roundConversion(minM * FEET_PER_METRE))}–${maxText}`;
}

function formatOneDecimal(value: number): string {
  return String(Math.round(value * 10) / 10);
}

export function createLengthMeasurement(lengthM: number): Measurement {
  const lengthFeet = lengthM * FEET_PER_METRE;
  const feetText = lengthFeet < 10 ? formatOneDecimal(lengthFeet) : formatInteger(lengthFeet);
  return { value: formatOneDecimal(lengthM), unit: 'm', imperial: `${feetText} ft` };
}

export function createWeightMeasurement(weightKg: number): Measurement {
  const imperial = `${formatInteger(roundConversion(weightKg * POUNDS_PER_KILOGRAM))} lb`;
  if (weightKg < 1000) {
    return { value: formatInteger(weightKg), unit: 'kg', imperial };
  }
  const value = formatOneDecimal(weightKg / 1000);
  return { value, unit: value === '1' ? 'tonne' : 'tonnes', imperial };
}

export function formatLength(lengthM: number | null): string {
  return lengthM === null ? UNDOCUMENTED_TEXT : `${formatOneDecimal(lengthM)} m`;
}

export function formatMonthRange({ from, to }: MonthRange): string {
  if ((to % 12) + 1 === from) {
    return 'All year';
  }
  return [...new Set([from, to])].map((month) => MONTH_NAMES[month - 1]).join('–');
}

export function formatOccurrence({ occurrence, bestMonths }: RegionOccurrence): string {
  const frequency = occurrence === 'common' ? 'Common' : 'Rare';
  return bestMonths ? `${frequency} · ${formatMonthRange(bestMonths)}` : frequency;
}

const FLUKING_TEXTS: Record<FlukingFrequency, string> = {
  usually: 'Usually',
  sometimes: 'Sometimes',
  rarely: 'Rarely or never',
};

export function formatFluking(fluking: FlukingFrequency | null): string | null {
  return fluking && FLUKING_TEXTS[fluking];
}

export function formatLitState(isLit: boolean): string {
  return isLit ? 'lit' : 'not lit';
}
