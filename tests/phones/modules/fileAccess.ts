// After react-native-file-access's NativeFileAccess.ts and its Android module. Files hold text.
import type {Device} from '../device/Device';
import {Refusal} from '../device/Native';

export const FOLDERS = {
  CacheDir: '/app/cache',
  DocumentDir: '/app/documents',
  MainBundleDir: '/app',
};

const pathOf = (address: string): string =>
  address.startsWith('file://')
    ? decodeURI(address.slice('file://'.length))
    : address;

export const nameOf = (address: string): string =>
  pathOf(address).split('/').at(-1)!;

export class Files {
  /** By path, or by address where another app provides the file. */
  readonly all = new Map<string, string>();

  read(address: string): string {
    const text = this.all.get(pathOf(address));
    if (text === undefined) {
      throw new Refusal(`'${address}' does not exist.`, 'ENOENT');
    }
    return text;
  }

  write(address: string, text: string): void {
    this.all.set(pathOf(address), text);
  }

  remove(address: string): void {
    this.read(address);
    this.all.delete(pathOf(address));
  }

  sizeOf(address: string): number {
    return new TextEncoder().encode(this.read(address)).length;
  }
}

export function fileAccess({native, clock}: Device): Files {
  const files = new Files();
  native.provide('FileAccess', () => ({
    plain: {getConstants: () => FOLDERS},
    promises: {
      exists: path => files.all.has(pathOf(path)),
      readFile: path => files.read(path),
      writeFile: (path, text) => files.write(path, text),
      appendFile: (path, text) =>
        files.write(path, (files.all.get(pathOf(path)) ?? '') + text),
      unlink: path => files.remove(path),
      stat: path => ({
        path,
        filename: nameOf(path),
        size: files.sizeOf(path),
        lastModified: clock.now,
        type: 'file',
      }),
    },
  }));
  return files;
}
