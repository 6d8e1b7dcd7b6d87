// After react-native-file-access's NativeFileAccess.ts and its Android module. Files hold text.
import type {Device} from '../device/Device';
import {Refusal} from '../device/Native';

const FOLDERS = {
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
  readonly folders = new Set<string>();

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

  /** A folder goes with all that is in it. */
  remove(address: string): void {
    const path = pathOf(address);
    if (!this.all.delete(path) && !this.folders.delete(path)) {
      throw new Refusal(`Failed to unlink '${address}'.`, 'ERR');
    }
    [...this.all.keys()]
      .filter(each => each.startsWith(`${path}/`))
      .forEach(each => this.all.delete(each));
  }

  sizeOf(address: string): number {
    return new TextEncoder().encode(this.read(address)).length;
  }
}

export function fileAccess({native}: Device): Files {
  const files = new Files();
  native.provide('FileAccess', () => ({
    plain: {getConstants: () => FOLDERS},
    promises: {
      mkdir(path) {
        if (files.folders.has(path)) {
          throw new Refusal(`'${path}' already exists.`, 'EEXIST');
        }
        files.folders.add(path);
        return path;
      },
      readFile: path => files.read(path),
      writeFile: (path, text) => files.write(path, text),
      unlink: path => files.remove(path),
    },
  }));
  return files;
}
