import {toIso, type Moment} from './dates';
import {QADA_PRAYERS, type QadaPrayer} from './prayers';
import {LIMITS, type Qada} from './records';

export const NO_QADA: Qada = {
  counts: QADA_PRAYERS.map(prayer => ({prayer, count: 0})),
  madeUp: 0,
  changed: null,
};

/** A step down is a prayer made up. A typed number is only a correction. */
export type QadaChange = {prayers: readonly QadaPrayer[]} & (
  {step: 1 | -1} | {typed: number}
);

export const qadaTotal = ({counts}: Pick<Qada, 'counts'>): number =>
  counts.reduce((sum, {count}) => sum + count, 0);

/** It is the same object where no count would change. */
export function changeQada(
  qada: Qada,
  change: QadaChange,
  {now, today}: Moment,
): Qada {
  const counts = qada.counts.map(each => {
    const count = 'step' in change ? each.count + change.step : change.typed;
    const allowed =
      Number.isInteger(count) && count >= 0 && count <= LIMITS.qada;
    return allowed &&
      count !== each.count &&
      change.prayers.includes(each.prayer)
      ? {...each, count}
      : each;
  });
  const changes = counts.filter((each, i) => each !== qada.counts[i]).length;
  if (changes === 0) {
    return qada;
  }
  const madeUp = 'step' in change && change.step < 0 ? changes : 0;
  const earlierToday = qada.changed?.on === today ? qada.changed.madeUp : 0;
  return {
    counts,
    madeUp: qada.madeUp + madeUp,
    changed: {at: toIso(now), on: today, madeUp: earlierToday + madeUp},
  };
}

/** A step that puts the counts back as they just were mends a slip, and is not progress. */
export const undoesLastStep = (
  change: QadaChange,
  qada: Qada,
  before: Qada,
): boolean =>
  'step' in change &&
  change.prayers.length === 1 &&
  qada.counts.every(
    ({prayer, count}, i) =>
      count + (change.prayers.includes(prayer) ? change.step : 0) ===
      before.counts[i].count,
  );
