import {bootPhone} from './phone';

const refusal = code => Object.assign(new Error(code), {code});
const pathOf = uri => decodeURI(uri.replace('file://', ''));

/** The native halves of the document picker and of react-native-file-access. */
export function fakeFiles(system) {
  const android = system === 'android';
  const folders = new Set();
  let open = false;
  let exported;
  const phone = {
    /** The app's own files by path, and the user's by name. */
    cache: new Map(),
    documents: new Map(),
    /** The name that the user picks, or null for a cancel. */
    choice: 'copy',
    diskFull: false,
    unwritable: false,
    filters: [],
    reads: 0,
    /** The user's files that the app may read. */
    granted: new Set(),
  };

  async function show() {
    if (open) {
      throw refusal('ASYNC_OP_IN_PROGRESS');
    }
    open = true;
    await new Promise(resolve => setImmediate(resolve));
    open = false;
    if (phone.choice === null) {
      throw refusal('OPERATION_CANCELED');
    }
  }

  bootPhone(system, {
    RNDocumentPicker: {
      async pick({mode, type}) {
        phone.filters.push(...type);
        await show();
        const text = phone.documents.get(phone.choice);
        const uri = `${android ? 'content' : 'file'}:///${phone.choice}`;
        if (!android && mode === 'import') {
          phone.cache.set(`/tmp/Inbox/${phone.choice}`, text);
        }
        phone.granted.add(uri);
        return [{uri, type: 'image/jpeg', size: Buffer.byteLength(text)}];
      },
      async releaseSecureAccess(uris) {
        uris.forEach(uri => android || phone.granted.delete(uri));
      },
      async saveDocument(options) {
        if (!options.mimeType) {
          throw refusal('OTHER_PRESENTING_ERROR');
        }
        await show();
        exported = options;
        return {uri: 'content:///new'};
      },
      async writeDocuments(options) {
        if (!android) {
          await show();
        }
        const path = pathOf((android ? exported : options).sourceUris[0]);
        const name = android ? exported.fileName : path.split('/').at(-1);
        if (phone.unwritable) {
          return [{name, error: 'No output stream found for destination file'}];
        }
        phone.documents.set(name, phone.cache.get(path));
        return [{name, error: null}];
      },
    },
    FileAccess: {
      getConstants: () => ({CacheDir: '/app cache'}),
      async mkdir(path) {
        if (android && folders.has(path)) {
          throw refusal('EEXIST');
        }
        folders.add(path);
      },
      async writeFile(path, text) {
        phone.cache.set(path, phone.diskFull ? text.slice(0, 1) : text);
        if (phone.diskFull) {
          throw refusal('ERR');
        }
      },
      async unlink(folder) {
        folders.delete(folder);
        [...phone.cache.keys()]
          .filter(path => path.startsWith(`${folder}/`))
          .forEach(path => phone.cache.delete(path));
      },
      async readFile(uri) {
        phone.reads++;
        if (!phone.granted.has(uri)) {
          throw refusal('ERR');
        }
        return phone.documents.get(uri.split('/').at(-1));
      },
    },
  });
  return phone;
}
