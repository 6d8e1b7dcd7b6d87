import {readFileSync} from 'node:fs';
import {pickCopy, restoreCopy, saveCopy} from '../../src/store/actions/copies';
import {decode} from '../../src/store/persistence/format';
import {testServices} from '../support/harness';
import {launch} from './support';

export const SAMPLE_COPY = readFileSync(
  require.resolve('../fixtures/copy-1.json'),
  'utf8',
);

export const unwatched = () => {};

export const newPhone = () => launch(testServices());

export async function copyOf(app) {
  await app.act(saveCopy(unwatched));
  return app.phone.files.saved.at(-1).text;
}

export function pick(app, text) {
  app.phone.files.picked = text;
  return app.act(pickCopy(unwatched));
}

export const restore = async (app, text) =>
  app.act(restoreCopy(await pick(app, text), unwatched));

/** The user's records as the next launch would read them, and any other row as its text. */
export function recordsOn(phone) {
  const records = Object.fromEntries(
    [...phone.storage.rows].map(([key, text]) => [
      key,
      decode(key, text).value ?? text,
    ]),
  );
  delete records.entitlement;
  records.reminders?.forEach(each => delete each.osNotificationId);
  return records;
}
