import {MOST_WAITING} from '../model/reminderPlan';
import type {Reminders} from '../services/types';
import type {PlannedNotification} from './notifications';

/** Makes a call to the system. Undefined where it failed, which stops no other. */
export type Attempt = <T>(call: Promise<T>) => Promise<T | undefined>;

/**
 * Brings what is waiting to the plan with no gap: what is right stays, and an old reminder goes
 * only after the new ones are set, or to make room. Gives the id of each, unless it was overtaken.
 */
export async function replaceReminders(
  service: Reminders,
  plan: PlannedNotification[],
  attempt: Attempt,
  signal: {aborted: boolean},
): Promise<(string | null)[] | undefined> {
  const stale = await attempt(service.waiting());
  if (!stale) {
    return undefined;
  }
  let room = MOST_WAITING - stale.length;
  const takeStale = (index: number): string | null =>
    index < 0 ? null : stale.splice(index, 1)[0].id;
  const ids = plan.map(({fireAt, message}) =>
    takeStale(
      stale.findIndex(
        old => old.fireAt === fireAt && old.body === message.body,
      ),
    ),
  );
  async function cancel(id: string | null): Promise<void> {
    if (id) {
      room++;
      await attempt(service.cancel(id));
    }
  }

  stale.sort((a, b) => a.fireAt - b.fireAt);
  for (const [i, {reminder, fireAt, message}] of plan.entries()) {
    if (!ids[i] && !signal.aborted) {
      // Room is made at the far end of the week.
      await cancel(room > 0 ? null : takeStale(stale.length - 1));
      const id = await attempt(service.schedule(reminder, fireAt, message));
      const old = takeStale(stale.findIndex(each => each.fireAt === fireAt));
      // Where it cannot be set, an old one for the same moment is better than none.
      ids[i] = id ?? old;
      if (id) {
        room--;
        await cancel(old);
      }
    }
  }
  while (stale.length > 0 && !signal.aborted) {
    await cancel(takeStale(0));
  }
  return signal.aborted ? undefined : ids;
}
