export const INTENTIONS = [
  'peace',
  'forgiveness',
  'patience',
  'gratitude',
  'health',
  'family',
] as const;
export type Intention = (typeof INTENTIONS)[number];

export const PATH_LENGTH = 7;

export interface ContentItem {
  id: string;
  kind: 'verse' | 'hadith' | 'dua' | 'story' | 'concept' | 'reflection';
  title: string;
  arabic: string | null;
  transliteration: string | null;
  /** For a story or concept, its one-line summary. */
  meaning: string;
  body: string;
  source: string;
  tags: string[];
  premium: boolean;
  /** Present when the Arabic is from the Quran. */
  quran?: {surah: string; excerpt: boolean};
}

export interface PathDay {
  dayIndex: number;
  title: string;
  textId: string;
  readingId: string;
  duaId: string;
  task: string;
  eveningQuestion: string;
}

export interface Path {
  id: string;
  title: string;
  theme: string;
  premium: boolean;
  /** The intentions that this path suits, best first. */
  intentions: Intention[];
  days: PathDay[];
}

/** The ids that the daily selection draws from, in their fixed order. */
export interface Pools {
  verses: string[];
  duas: {id: string; tags: string[]}[];
  stories: string[];
}
