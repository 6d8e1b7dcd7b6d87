import fc from 'fast-check';
import {hasWords} from '../../src/model/text';
import {mergeRecords} from '../../src/store/copy/merge';
import {decode, encode} from '../../src/store/persistence/format';
import {testServices} from '../support/harness';
import {stored} from '../support/records';
import {anyRecords} from './anyRecords';
import {copyOf, recordsOn, restore} from './copying';
import {launch, withStillTimers} from './support';

withStillTimers();

const merge = (...sides) =>
  Object.fromEntries(
    mergeRecords(...sides.map(side => new Map(Object.entries(side)))),
  );

const forAnyTwo = check =>
  fc.assert(
    fc.property(anyRecords, anyRecords, (mine, theirs) => {
      check(merge(mine, theirs), mine, theirs);
    }),
    {numRuns: 200},
  );

/** Each note, under the name of its place. */
const notesIn = records =>
  Object.fromEntries(
    Object.entries(records).flatMap(([key, record]) =>
      (key.startsWith('words/')
        ? record
        : [record.eveningAnswer, record.gratitude]
      ).map((note, i) => [`${key} ${i}`, note ?? '']),
    ),
  );

const sessionIds = records =>
  Object.entries(records)
    .filter(([key]) => /^(dhikr|paused|sessions)/.test(key))
    .flatMap(([, record]) => [record].flat().map(({id}) => id))
    .filter(Boolean);

test('any records survive a copy, and a copy of that copy', () =>
  fc.assert(
    fc.asyncProperty(anyRecords, async records => {
      const refusing = rows => {
        const phone = testServices({rows});
        phone.reminders.permission.allowed = false;
        return launch(phone);
      };
      const first = await refusing(stored(records));
      const [second, third] = [await refusing(), await refusing()];
      await restore(second, await copyOf(first));
      // A real file is UTF-8, which has no place for half of a character.
      await restore(third, Buffer.from(await copyOf(second)).toString());
      expect(recordsOn(third.phone)).toEqual(recordsOn(first.phone));
      expect(notesIn(recordsOn(third.phone))).toMatchObject(notesIn(records));
    }),
    {numRuns: 25},
  ));

describe('merging any two sets of records', () => {
  it('drops no written line, phrase or session', () =>
    forAnyTwo((all, ...sides) => {
      const notes = notesIn(all);
      for (const side of sides) {
        expect(
          Object.entries(notesIn(side)).flatMap(([place, note]) =>
            note
              .split('\n')
              .filter(
                line => hasWords(line) && !notes[place].includes(line.trim()),
              ),
          ),
        ).toEqual([]);
        expect(all.phrases).toEqual(expect.arrayContaining(side.phrases));
        expect(sessionIds(all)).toEqual(
          expect.arrayContaining(sessionIds(side)),
        );
      }
    }));

  it('changes nothing the second time', () =>
    forAnyTwo((all, _, theirs) => {
      expect(merge(all, JSON.parse(JSON.stringify(theirs)))).toEqual(all);
    }));

  it('gives records that the next launch can read', () =>
    forAnyTwo(all => {
      expect(
        Object.keys(all).filter(
          key => decode(key, encode(all[key])).status !== 'loaded',
        ),
      ).toEqual([]);
    }));
});
