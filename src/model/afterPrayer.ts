import {
  AFTER_PRAYER_FORMS,
  type AfterPrayerForm,
  type DhikrSession,
} from './records';

interface Sequence {
  source: string;
  steps: {phraseId: string; times: number}[];
}

const GLORY = {phraseId: 'dhikr-subhanallah', times: 33};
const PRAISE = {phraseId: 'dhikr-alhamdulillah', times: 33};
const GREATNESS = {phraseId: 'dhikr-allahu-akbar', times: 33};

export const AFTER_PRAYER: Record<AfterPrayerForm, Sequence> = {
  'after-prayer-closing': {
    source: 'Sahih Muslim 597',
    steps: [
      GLORY,
      PRAISE,
      GREATNESS,
      {phraseId: 'dhikr-la-ilaha-illallahu-wahdah', times: 1},
    ],
  },
  'after-prayer-34': {
    source: 'Sahih Muslim 596',
    steps: [GLORY, PRAISE, {...GREATNESS, times: 34}],
  },
};

export const AFTER_PRAYER_TARGET = 100;

export const isAfterPrayer = (
  phraseId: string | null,
): phraseId is AfterPrayerForm =>
  AFTER_PRAYER_FORMS.some(form => form === phraseId);

export interface CurrentPhrase {
  phraseId: string | null;
  count: number;
  target: number;
  /** Its place in a sequence, from 0. */
  step: number;
}

/** The phrase that the next tap counts. A sequence stays on its last one. */
export function currentPhrase({
  phraseId,
  count,
  target,
}: DhikrSession): CurrentPhrase {
  if (!isAfterPrayer(phraseId)) {
    return {phraseId, count, target, step: 0};
  }
  const {steps} = AFTER_PRAYER[phraseId];
  let [step, left] = [0, count];
  while (step < steps.length - 1 && left >= steps[step].times) {
    left -= steps[step++].times;
  }
  return {
    phraseId: steps[step].phraseId,
    count: left,
    target: steps[step].times,
    step,
  };
}
