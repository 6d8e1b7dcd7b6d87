import type {AsrSchool, Method, Place, Prayer} from './prayers';
import type {Profile} from './records';

export type NamedPlace = Place & {name: string};

export const NEW_PROFILE: Profile = {
  intentions: ['peace'],
  preferredTime: 'morning',
  cityId: null,
  lat: null,
  lng: null,
  place: null,
  methods: {},
  minutes: {},
  estimatedIn: [],
  asr: null,
  formerMethod: null,
  hijriShift: 0,
  prayerPause: null,
  afterPrayer: 'after-prayer-closing',
  activePathId: null,
  pathStartDate: null,
  textScale: 1,
  theme: 'system',
  shareUsage: true,
  copySavedAt: null,
  seed: 0,
  onboardedAt: null,
};

/** Stands for the country and the city while there is none. What is chosen then goes to the first. */
export const NOWHERE = '';

const settled = <T>(
  {[NOWHERE]: chosen, ...rest}: Record<string, T>,
  key: string,
): Record<string, T> => (chosen ? {...rest, [key]: chosen} : rest);

export const withCity = (
  profile: Profile,
  {id, lat, lng, name, country, tz}: NamedPlace,
): Profile => ({
  ...profile,
  cityId: id,
  lat,
  lng,
  place: {name, country, tz},
  methods: settled(profile.methods, country),
  minutes: settled(profile.minutes, id),
  formerMethod: id === profile.cityId ? profile.formerMethod : null,
});

/** Null or absent means the city's own timetable, and the asr that the timetable prints. */
export interface TimeChoices {
  method?: Method;
  asr?: AsrSchool | null;
  minutes?: Record<Prayer, number>;
  estimateMissing?: boolean;
}

/** A method stays in its country and minutes in their city. The school for asr goes with the person. */
export const choicesAt = (
  profile: Profile,
  place: Pick<Place, 'id' | 'country'> | null,
): TimeChoices => ({
  method: profile.methods[place?.country ?? NOWHERE],
  asr: profile.asr,
  minutes: profile.minutes[place?.id ?? NOWHERE],
  estimateMissing: profile.estimatedIn.includes(place?.id ?? NOWHERE),
});
