import type {Intention, Pools} from './content';
import {dayOfYear, type DateKey} from './dates';
import type {DailyLog} from './records';

interface Draw {
  date: DateKey;
  seed: number;
  intentions: Intention[];
  pools: Pools;
  /** The supplications shown in the current round, oldest first. */
  shown: string[];
  exists(id: string): boolean;
}

function duaPool({pools, intentions}: Draw): string[] {
  const matching = (wanted: string[]): string[] =>
    pools.duas
      .filter(({tags}) => tags.some(tag => wanted.includes(tag)))
      .map(({id}) => id);
  const pool = matching(intentions);
  return pool.length > 0 ? pool : matching(['peace']);
}

/** Goes by what was shown, not by the date, so that days away skip nothing. */
function nextDua(draw: Draw): {duaId: string; shown: string[]} {
  const pool = duaPool(draw);
  const start = draw.seed % pool.length;
  const unseen = [...pool.slice(start), ...pool.slice(0, start)].find(
    id => !draw.shown.includes(id),
  );
  if (unseen) {
    return {duaId: unseen, shown: [...draw.shown, unseen]};
  }
  const longestAgo = draw.shown.find(id => pool.includes(id)) ?? pool[0];
  return {
    duaId: longestAgo,
    shown: [...draw.shown.filter(id => !pool.includes(id)), longestAgo],
  };
}

/** The date's log. What was already picked stays for as long as it exists, in a pool or not. */
export function pickForDay(
  draw: Draw,
  logged: DailyLog | undefined,
): {log: DailyLog; shown: string[]} {
  const {date, seed, pools, exists} = draw;
  const keepOrPick = (id: string | undefined, pool: string[]): string =>
    id && exists(id) ? id : pool[(dayOfYear(date) + seed) % pool.length];
  const {duaId, shown} =
    logged && exists(logged.duaId)
      ? {duaId: logged.duaId, shown: draw.shown}
      : nextDua(draw);
  return {
    shown,
    log: {
      pathTaskDone: false,
      dhikrDone: false,
      openedEarly: false,
      eveningQuestion: null,
      eveningAnswer: null,
      gratitude: null,
      ...logged,
      date,
      verseId: keepOrPick(logged?.verseId, pools.verses),
      storyId: keepOrPick(logged?.storyId, pools.stories),
      duaId,
    },
  };
}
