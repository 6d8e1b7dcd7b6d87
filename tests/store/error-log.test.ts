import {localLog} from '../../src/services/log';
import {pickCopy, saveCopy} from '../../src/store/actions/copies';
import {eraseEverything, setAside} from '../../src/store/actions/records';
import {SAMPLE_COPY, restore, unwatched} from './copying';
import {samplePhone} from './sample';
import {readLogs, thank} from './sampleEdits';
import {intercept, launch, withStillTimers} from './support';

withStillTimers();

// One plain word, which would pass for an error's code.
const SECRET = 'Maryam';

test('the log never holds what the user wrote, or a record’s date, though errors quote them', async () => {
  const printed = [];
  const phone = samplePhone({
    'logs/2027-01-14': `{"format":2,"data":{"gratitude":${SECRET}`,
    paths: `{"format":2,"data":{"${SECRET}":"${SECRET}"}}`,
  });
  phone.log = localLog(line => printed.push(line));
  const app = await launch(phone);
  const quote = (_, ...given) =>
    Promise.reject(
      Object.assign(new Error(JSON.stringify([SECRET, given])), {
        given,
        type: 'SqliteStorageError',
      }),
    );
  intercept(phone.storage, 'setMany', quote);
  intercept(phone.files, 'save', quote);
  intercept(phone.storage, 'clear', () => Promise.reject(SECRET));
  await app.act(
    thank(SECRET),
    saveCopy(unwatched),
    setAside(['paths']),
    eraseEverything(),
  );
  await restore(app, SAMPLE_COPY);
  intercept(phone.storage, 'getMany', quote);
  intercept(phone.files, 'pick', quote);
  await app.act(readLogs(['2026-11-02']), pickCopy(unwatched));

  expect(printed).toEqual(
    expect.arrayContaining([
      'storage.damaged: logs',
      'storage.damaged: paths',
      'storage.erase: ',
      ...[
        'storage.write',
        'storage.read',
        'storage.setAside',
        'copy.save',
        'copy.restore',
        'copy.read',
      ].map(place => `${place}: Error SqliteStorageError`),
    ]),
  );
  expect(printed.join()).not.toMatch(new RegExp(`${SECRET}|\\d`));
});
