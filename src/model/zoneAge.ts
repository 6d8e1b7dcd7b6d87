import {remembered} from './remembered';
import {phoneOffset} from './zonePhone';
import {TABLE, rowOf, tableOffset, type RuleChange} from './zoneTable';

const isMissed = ({at, zone}: RuleChange): boolean =>
  phoneOffset(at, zone) !== tableOffset(at, zone);

/** A newer phone may know that one country called off its plan, but hardly that two did. */
const missesTwoPlans = (): boolean =>
  new Set(TABLE.plannedChanges.filter(isMissed).map(({country}) => country))
    .size > 1;

function knowsLatestChangeIn(zone: string): boolean {
  const row = rowOf(zone);
  const latest = [...TABLE.plannedChanges, ...TABLE.pastChanges].find(
    change => rowOf(change.zone) === row,
  );
  return latest !== undefined && !isMissed({...latest, zone});
}

/**
 * No phone tells its zone data's version, but that data comes whole, and no later version can undo a change
 * that has already happened. This makes formatters, so ask only once phone and table disagree.
 */
export const isPhoneBehind = remembered(
  (zone: string): boolean =>
    TABLE.pastChanges.some(isMissed) ||
    (!knowsLatestChangeIn(zone) && missesTwoPlans()),
);
