// After @react-native-documents/picker's RNDocumentPickerModule.kt and DocSaver.swift.
import type {Device} from '../device/Device';
import {Later, Refusal} from '../device/Native';
import {nameOf, type Files} from './fileAccess';

export function documentPicker(device: Device, files: Files) {
  const onAndroid = device.system === 'android';
  const picker = {
    /** The user's own files by name, outside the app. Saving adds one. */
    files: new Map<string, string>(),
    /** The name of the one that the user picks. With none, it is the newest. */
    choice: undefined as string | undefined,
    /** The size that the picked one is said to have, in place of its own. */
    size: undefined as number | undefined,
    cancels: false,
  };
  let beingSaved = '';

  const addressOf = (name: string) =>
    onAndroid
      ? `content://documents/${name}`
      : encodeURI(`file:///documents/${name}`);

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
    const size = picker.size ?? files.sizeOf(uri);
    return [{uri, name, type, size, error: null}];
  }

  function save(source: string, name: string) {
    picker.files.set(name, files.read(source));
    return [{uri: addressOf(name), name, error: null}];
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
      releaseSecureAccess() {},
    },
  }));
  return picker;
}
