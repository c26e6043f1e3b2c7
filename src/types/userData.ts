export interface Sighting {
  speciesId: string;
  /** ISO 8601 timestamp. */
  litAt: string;
}

export interface Favourite {
  speciesId: string;
  /** ISO 8601 timestamp. */
  starredAt: string;
}

export interface Settings {
  dailyEnabled: boolean;
  /** Local time as "HH:mm". */
  dailyTime: string;
  /** Local date as "YYYY-MM-DD". */
  lastDailyDate: string | null;
  lastDailySpeciesId: string | null;
  /** The species that the repeating trigger names, or null when there is no trigger. */
  scheduledSpeciesId: string | null;
  /** The latest notification deliveries whose tap has opened Detail, oldest first. */
  handledDeliveryIds: string[];
  introSeen: boolean;
}

export interface UserData {
  /** In insertion order. May contain ids that the catalog does not have. */
  sightings: Sighting[];
  /** In insertion order. May contain ids that the catalog does not have. */
  favourites: Favourite[];
  settings: Settings;
}

export type UserDataKey = keyof UserData;
