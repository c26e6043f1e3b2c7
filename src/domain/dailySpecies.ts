import dayjs from 'dayjs';

import type { Species } from '@/types/species';
import type { Settings } from '@/types/userData';

export interface DailyPick {
  /** Local date as "YYYY-MM-DD". */
  date: string;
  speciesId: string;
}

export interface DailyContext extends Pick<Settings, 'dailyTime' | 'scheduledSpeciesId'> {
  now: Date;
  speciesList: readonly Species[];
  litSpeciesIds: ReadonlySet<string>;
}

function formatLocalDate(date: dayjs.ConfigType): string {
  return dayjs(date).format('YYYY-MM-DD');
}

/** Local time as "HH:mm". */
export function formatTimeOfDay(date: Date): string {
  return dayjs(date).format('HH:mm');
}

export function parseTimeOfDay(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function getMillisecondsUntilMidnight(now: Date): number {
  return dayjs(now).add(1, 'day').startOf('day').diff(now);
}

/** The MurmurHash3 finaliser of the date's digits, so that consecutive dates are uncorrelated. */
function hashDate(date: string): number {
  let hash = Number(date.replaceAll('-', ''));
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/**
 * Selects the first unlit species from the index that `date` ("YYYY-MM-DD") hashes to, wrapping
 * at the end. When every species is lit, selects the species at that index.
 */
export function selectDailySpecies(
  date: string,
  speciesList: readonly Species[],
  litSpeciesIds: ReadonlySet<string>,
): Species {
  const startIndex = hashDate(date) % speciesList.length;
  const candidates = [...speciesList.slice(startIndex), ...speciesList.slice(0, startIndex)];
  const species = candidates.find(({ id }) => !litSpeciesIds.has(id)) ?? candidates[0];
  if (!species) {
    throw new Error(`Cannot select a species for ${date}: speciesList is empty`);
  }
  return species;
}

function isBeforeDelivery({ now, dailyTime }: DailyContext): boolean {
  return formatTimeOfDay(now) < dailyTime;
}

/**
 * Today's pick is `heldPick` if it is from today, else the species that today's notification has
 * already named, else a new selection. An id that `speciesList` does not have is skipped.
 */
export function resolveDailyPick(heldPick: DailyPick | null, context: DailyContext): DailyPick {
  const { now, speciesList, litSpeciesIds, scheduledSpeciesId } = context;
  const date = formatLocalDate(now);
  const heldSpeciesId = heldPick?.date === date ? heldPick.speciesId : null;
  const deliveredSpeciesId = isBeforeDelivery(context) ? null : scheduledSpeciesId;
  const species =
    speciesList.find(({ id }) => id === heldSpeciesId) ??
    speciesList.find(({ id }) => id === deliveredSpeciesId) ??
    selectDailySpecies(date, speciesList, litSpeciesIds);
  return { date, speciesId: species.id };
}

/** The id that the next delivery names: today's pick until `dailyTime`, then tomorrow's. */
export function selectNextDeliveryId(todaysPick: DailyPick, context: DailyContext): string {
  if (isBeforeDelivery(context)) {
    return todaysPick.speciesId;
  }
  const tomorrow = formatLocalDate(dayjs(context.now).add(1, 'day'));
  return selectDailySpecies(tomorrow, context.speciesList, context.litSpeciesIds).id;
}
