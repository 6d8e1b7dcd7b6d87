import {MINUTE} from '../model/dates';
import {catchable} from './catchable';
import {withDeadline} from './deadline';
import {deviceLog} from './log';
import {asPrompt} from './prompts';
import type {Files} from './types';

type Picker = typeof import('@react-native-documents/picker');
type FileAccess = typeof import('react-native-file-access');

/** In the cache. Both native projects remove it at launch, in case the app was killed in a save. */
export const OUTBOX = 'outbox';

// The second code answers a double tap, whose first half has the picker open.
const NO_CHOICE = ['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'];

const loadPicker = (): Picker => require('@react-native-documents/picker');
const loadFileAccess = (): FileAccess =>
  catchable(() => require('react-native-file-access'));
const logUntidy = (error: unknown): void => deviceLog.error('copy.tidy', error);

async function choose<T>(
  show: (picker: Picker) => Promise<T[]>,
): Promise<T | null> {
  try {
    return (await asPrompt(() => catchable(() => show(loadPicker()))))[0];
  } catch (error) {
    if (NO_CHOICE.includes(Object(error).code)) {
      return null;
    }
    throw error;
  }
}

let saves = 0;
let lastPicked: string | undefined;

export const deviceFiles: Files = {
  async save(name, text) {
    const {Dirs, FileSystem} = loadFileAccess();
    // The picker saves only a file that exists, and iOS keeps that file's name.
    const folder = `${Dirs.CacheDir}/${OUTBOX}/${Date.now()}-${++saves}`;
    await withDeadline(FileSystem.mkdir(folder), MINUTE);
    try {
      await withDeadline(
        FileSystem.writeFile(`${folder}/${name}`, text),
        MINUTE,
      );
      const saved = await choose(picker =>
        picker.saveDocuments({
          sourceUris: [encodeURI(`file://${folder}/${name}`)],
          fileName: name,
          mimeType: 'application/json',
          copy: true,
        }),
      );
      if (saved?.error) {
        throw new Error(saved.error);
      }
      return saved ? 'saved' : 'cancelled';
    } finally {
      await withDeadline(FileSystem.unlink(folder), MINUTE).catch(logUntidy);
    }
  },
  async pick() {
    if (lastPicked) {
      loadPicker().releaseSecureAccess([lastPicked]).catch(logUntidy);
    }
    // In the default mode, iOS would first copy the whole file, whatever its size.
    const file = await choose(picker => picker.pick({mode: 'open'}));
    lastPicked = file?.uri;
    return (
      file && {
        size: file.size ?? null,
        read: async () => loadFileAccess().FileSystem.readFile(file.uri),
      }
    );
  },
};
