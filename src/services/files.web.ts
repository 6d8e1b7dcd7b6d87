import {MINUTE} from '../model/dates';
import {asPrompt} from './prompts';
import type {Files} from './types';

export const deviceFiles: Files = {
  async save(name, text) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(
      new Blob([text], {type: 'application/json'}),
    );
    link.click();
    // A browser does not say when the download has begun, or whether it was cancelled.
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
    return 'saved';
  },
  async pick() {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    document.body.append(input);
    await asPrompt(
      () =>
        new Promise(resolve => {
          input.onchange = input.oncancel = resolve;
          input.click();
        }),
    );
    input.remove();
    const file = input.files?.[0];
    return file ? {size: file.size, read: () => file.text()} : null;
  },
};
