import type { Settings, UserData, UserDataKey } from '@/types/userData';

const FORMAT_VERSION = 1;

export const STORAGE_KEYS: Record<UserDataKey, string> = {
  sightings: 'cetus.sightings',
  favourites: 'cetus.favourites',
  settings: 'cetus.settings',
};

export const EMPTY_USER_DATA: UserData = {
  sightings: [],
  favourites: [],
  settings: {
    dailyEnabled: false,
    dailyTime: '08:00',
    lastDailyDate: null,
    lastDailySpeciesId: null,
    scheduledSpeciesId: null,
    handledDeliveryIds: [],
    introSeen: false,
  },
};

/** `value` holds the valid parts; `isIntact` is false when any part was skipped. */
interface DecodedValue<Value> {
  value: Value;
  isIntact: boolean;
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isTimestamp(value: unknown): boolean {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

function matchesPattern(value: unknown, pattern: RegExp): boolean {
  return typeof value === 'string' && pattern.test(value);
}

const SETTING_VALIDATORS: Record<keyof Settings, (value: unknown) => boolean> = {
  dailyEnabled: (value) => typeof value === 'boolean',
  dailyTime: (value) => matchesPattern(value, /^([01]\d|2[0-3]):[0-5]\d$/),
  lastDailyDate: (value) => value === null || matchesPattern(value, /^\d{4}-\d{2}-\d{2}$/),
  lastDailySpeciesId: (value) => value === null || typeof value === 'string',
  scheduledSpeciesId: (value) => value === null || typeof value === 'string',
  handledDeliveryIds: (value) =>
    Array.isArray(value) && value.every((id) => typeof id === 'string'),
  introSeen: (value) => typeof value === 'boolean',
};

function decodeSettings(data: unknown): DecodedValue<Settings> {
  const fields = isObject(data) ? data : {};
  const validators = Object.entries(SETTING_VALIDATORS);
  const validFields = validators
    .filter(([name, isValid]) => isValid(fields[name]))
    .map(([name]) => [name, fields[name]] as const);
  return {
    value: { ...EMPTY_USER_DATA.settings, ...Object.fromEntries(validFields) },
    isIntact: validFields.length === validators.length,
  };
}

/** Keeps the first valid entry of each `speciesId`. */
function decodeEntries<Entry>(
  data: unknown,
  timestampField: keyof Entry & string,
): DecodedValue<Entry[]> {
  if (!Array.isArray(data)) {
    return { value: [], isIntact: false };
  }
  const entriesById = new Map<string, Entry>();
  for (const entry of data as unknown[]) {
    if (
      isObject(entry) &&
      typeof entry.speciesId === 'string' &&
      isTimestamp(entry[timestampField]) &&
      !entriesById.has(entry.speciesId)
    ) {
      entriesById.set(entry.speciesId, entry as Entry);
    }
  }
  return { value: [...entriesById.values()], isIntact: entriesById.size === data.length };
}

const DECODERS: { [Key in UserDataKey]: (data: unknown) => DecodedValue<UserData[Key]> } = {
  sightings: (data) => decodeEntries(data, 'litAt'),
  favourites: (data) => decodeEntries(data, 'starredAt'),
  settings: decodeSettings,
};

function parseEnvelope(text: string): Record<string, unknown> {
  try {
    const envelope: unknown = JSON.parse(text);
    return isObject(envelope) ? envelope : {};
  } catch {
    return {};
  }
}

export class NewerFormatError extends Error {}

/** Throws `NewerFormatError` when `text` has a format version above `FORMAT_VERSION`. */
export function decodeValue<Key extends UserDataKey>(
  key: Key,
  text: string,
): DecodedValue<UserData[Key]> {
  const { version, data } = parseEnvelope(text);
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new NewerFormatError(
      `${key} has format version ${version}; the maximum is ${FORMAT_VERSION}`,
    );
  }
  const { value, isIntact } = DECODERS[key](data);
  return { value, isIntact: isIntact && version === FORMAT_VERSION };
}

export function encodeValue(data: UserData[UserDataKey]): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}
