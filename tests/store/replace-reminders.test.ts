import fc from 'fast-check';
import {MOST_WAITING} from '../../src/model/reminderPlan';
import {localReminders} from '../../src/services/reminders/local';
import {replaceReminders} from '../../src/store/replaceReminders';

const anyPlan = fc
  .constantFrom(0, 8, 36, MOST_WAITING)
  .chain(length =>
    fc.uniqueArray(fc.tuple(fc.nat(120), fc.constantFrom('one', 'other')), {
      minLength: length,
      maxLength: length,
      selector: ([fireAt]) => fireAt,
    }),
  )
  .map(rows =>
    rows
      .sort(([a], [b]) => a - b)
      .map(([fireAt, body]) => ({
        reminder: {id: 'asr'},
        fireAt,
        message: {body},
      })),
  );

const planned = plan =>
  plan.map(({fireAt, message}) => `${fireAt} ${message.body}`).sort();
const held = ({scheduled}) =>
  [...scheduled.values()].map(({fireAt, body}) => `${fireAt} ${body}`).sort();

/** `watch` sees the service after each call. */
const replace = (service, plan, watch = () => {}, signal = {aborted: false}) =>
  replaceReminders(
    service,
    plan,
    call => call.catch(() => undefined).finally(watch),
    signal,
  );

const fromAnyToAny = (check, ...more) =>
  fc.assert(
    fc.asyncProperty(anyPlan, anyPlan, ...more, async (old, plan, ...rest) => {
      const service = localReminders();
      await replace(service, old);
      await check(service, old, plan, ...rest);
    }),
  );

test('what waits becomes the plan, with no gap and never too many, and what was right is left alone', () =>
  fromAnyToAny(async (service, old, plan) => {
    const right = [...service.scheduled].filter(([, {fireAt, body}]) =>
      planned(plan).includes(`${fireAt} ${body}`),
    );
    const sizes = [];
    const ids = await replace(service, plan, () =>
      sizes.push(service.scheduled.size),
    );
    expect(held(service)).toEqual(planned(plan));
    expect(ids.map(id => service.scheduled.get(id).fireAt)).toEqual(
      plan.map(({fireAt}) => fireAt),
    );
    expect(ids).toEqual(expect.arrayContaining(right.map(([id]) => id)));
    expect(Math.max(...sizes)).toBeLessThanOrEqual(MOST_WAITING);
    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(
      Math.min(old.length, plan.length, MOST_WAITING - 1),
    );
  }));

test('one rejected call costs one reminder at most, and the next rebuild mends it', () =>
  fromAnyToAny(
    async (service, _, plan, call, failing) => {
      const real = service[call];
      let calls = 0;
      service[call] = (...given) =>
        calls++ === failing ? Promise.reject(new Error('No')) : real(...given);
      await replace(service, plan);
      const waiting = held(service);
      expect(
        planned(plan).filter(each => !waiting.includes(each)).length,
      ).toBeLessThanOrEqual(1);

      service[call] = real;
      await replace(service, plan);
      expect(held(service)).toEqual(planned(plan));
    },
    fc.constantFrom('schedule', 'cancel'),
    fc.nat(30),
  ));

test('a rebuild that is overtaken sets nothing more', () =>
  fromAnyToAny(async (service, _, plan, overtakenAt) => {
    const schedule = jest.spyOn(service, 'schedule');
    const signal = {aborted: false};
    await replace(
      service,
      plan,
      () => (signal.aborted = schedule.mock.calls.length >= overtakenAt),
      signal,
    );
    expect(schedule.mock.calls.length).toBeLessThanOrEqual(overtakenAt);
  }, fc.nat(20)));
