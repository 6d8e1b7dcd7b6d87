import {
  BERLIN,
  ISTANBUL,
  LONGYEARBYEN,
  REYKJAVIK,
  always,
  dayOf,
  diyanet,
  europe,
  moved,
  shown,
  yearOf,
} from '../../../tests/support/times';
import {MINUTE} from '../dates';
import {TIME_NAMES} from '../prayers';

describe("a mosque's minutes", () => {
  test('each prayer moves by its own minutes, and sunrise stays', () => {
    const minutes = {fajr: -30, dhuhr: 4, asr: -2, maghrib: 30, isha: 9};
    const before = dayOf(ISTANBUL, '2027-03-01').times;
    const after = dayOf(moved(ISTANBUL, minutes), '2027-03-01').times;
    for (const name of TIME_NAMES) {
      expect((after[name] - before[name]) / MINUTE).toBe(minutes[name] ?? 0);
    }
  });

  test("they can use up Diyanet's margins and no more", () => {
    const early = {dhuhr: -30, maghrib: -30};
    const {dhuhr, maghrib} = dayOf(BERLIN, '2027-01-15').times;
    for (const settings of [BERLIN, diyanet(BERLIN)]) {
      expect(dayOf(moved(settings, early), '2027-01-15').times).toMatchObject({
        dhuhr,
        maghrib,
      });
    }
    expect(
      shown(moved(diyanet(BERLIN), {maghrib: -3}), '2027-01-15', 'maghrib'),
    ).toBe('16:25');
  });

  test('an estimated maghrib before sunset goes no earlier', () => {
    const settings = europe(REYKJAVIK);
    expect(
      shown(moved(settings, {maghrib: -30}), '2027-06-21', 'maghrib'),
    ).toBe(shown(settings, '2027-06-21', 'maghrib'));
  });

  test("diyanet's own maghrib is not before sunset in the Arctic", () => {
    const sun = yearOf(LONGYEARBYEN);
    const early = yearOf(diyanet(LONGYEARBYEN)).filter(
      ({times}, i) => times.maghrib && times.maghrib < sun[i].times.maghrib,
    );
    expect(early).toEqual([]);
  });

  test('dhuhr is never before noon, nor maghrib before sunset unless marked as an estimate', () => {
    always((settings, date) => {
      const {times, estimated} = dayOf(settings, date);
      const sun = dayOf(
        moved({...settings, method: 'mwl', estimateMissing: false}, {}),
        date,
      ).times;
      expect(times.dhuhr).toBeGreaterThanOrEqual(sun.dhuhr);
      if (times.maghrib && sun.maghrib && !estimated.includes('maghrib')) {
        expect(times.maghrib).toBeGreaterThanOrEqual(sun.maghrib);
      }
    });
  });

  test('they never end suhoor later than the timetable does', () => {
    const endOf = ({imsak, times}) => imsak ?? times.fajr ?? 0;
    always((settings, date) => {
      const day = dayOf(settings, date);
      expect(endOf(day)).toBeLessThanOrEqual(
        endOf(dayOf(moved(settings, {}), date)),
      );
      expect(endOf(day)).toBeLessThanOrEqual(day.times.fajr ?? 0);
    });
  });
});
