// After @react-native-documents/picker's RNDocumentPickerModule.kt, FileOperations.kt and DocSaver.swift.
import type {Device} from '../device/Device';
import {Later, Refusal} from '../device/Native';
import {FOLDERS, nameOf, type Files} from './fileAccess';

export function documentPicker(device: Device, files: Files) {
  const onAndroid = device.system === 'android';
  const picker = {
    /** The user's own files by name, outside the app. Saving adds one. */
    files: new Map<string, string>(),
    /** The name of the one that the user picks. With none, it is the newest. */
    choice: undefined as string | undefined,
    cancels: false,
  };
  let beingSaved = '';

  const addressOf = (name: string) =>
    onAndroid
      ? `content://documents/${name}`
      : encodeURI(`file:///app/inbox/${name}`);

  const afterSheet = (outcome: () => unknown) =>
    new Later(settle =>
      device.sheet('documents', () =>
        settle(() => {
          if (picker.cancels) {
            throw new Refusal('user canceled', 'OPERATION_CANCELED');
          }
          return outcome();
        }),
      ),
    );

  function pick() {
    const name = picker.choice ?? [...picker.files.keys()].at(-1)!;
    const uri = addressOf(name);
    files.write(uri, picker.files.get(name)!);
    const type = 'application/octet-stream';
    return [{uri, name, type, size: files.sizeOf(uri), error: null}];
  }

  function save(source: string, name: string) {
    picker.files.set(name, files.read(source));
    return [{uri: addressOf(name), name, error: null}];
  }

  function copyIn({uri: sourceUri, fileName}, folder: string) {
    const text = files.read(sourceUri);
    if (onAndroid && !text) {
      return {status: 'error', sourceUri, copyError: 'No data was copied'};
    }
    const localUri = encodeURI(`file://${folder}/copies/${fileName}`);
    files.write(localUri, text);
    return {status: 'success', sourceUri, localUri};
  }

  const saving = {
    android: {
      saveDocument({sourceUris, fileName = 'untitled'}) {
        [beingSaved] = sourceUris;
        return afterSheet(() => ({uri: addressOf(fileName)}));
      },
      writeDocuments: ({uri}) => save(beingSaved, nameOf(uri)),
    },
    ios: {
      // It ignores `fileName`, and moves the file unless told to copy it.
      writeDocuments: ({sourceUris: [source], copy}) =>
        afterSheet(() => {
          const saved = save(source, nameOf(source));
          if (!copy) {
            files.remove(source);
          }
          return saved;
        }),
    },
  };

  device.native.provide('RNDocumentPicker', () => ({
    promises: {
      ...saving[device.system],
      pick: () => afterSheet(pick),
      keepLocalCopy: ({files: wanted, destination}) =>
        wanted.map(file =>
          copyIn(
            file,
            destination === 'cachesDirectory'
              ? FOLDERS.CacheDir
              : FOLDERS.DocumentDir,
          ),
        ),
    },
  }));
  return picker;
}
