import {SYSTEMS, bootPhone} from '../../tests/support/fakes/phone';

const TEXT = 'With hardship comes ease.';

function phoneSharing(system, {completes = true} = {}) {
  const sent = [];
  bootPhone(system, {
    ShareModule: {
      async share({message}) {
        sent.push(message);
        return {action: 'sharedAction'};
      },
    },
    ActionSheetManager: {
      showShareActionSheetWithOptions({message}, _failed, ended) {
        sent.push(message);
        ended(completes, null);
      },
    },
  });
  return {sent, ...require('./sharing').deviceSharing};
}

test.each(SYSTEMS)("%s's sheet gets the text, as a prompt", async system => {
  const {sent, share} = phoneSharing(system);
  expect(await share(TEXT)).toBe('shared');
  expect(sent).toEqual([TEXT]);
  expect(require('./prompts').currentPrompt()).not.toBeNull();
});

test('closing the sheet on iOS is a cancel', async () => {
  const {share} = phoneSharing('ios', {completes: false});
  expect(await share(TEXT)).toBe('cancelled');
});

describe('in a browser', () => {
  function shareWith(value) {
    Object.defineProperty(global, 'navigator', {value, configurable: true});
    return require('./sharing.web').deviceSharing.share(TEXT);
  }
  const failing = name => ({share: () => Promise.reject({name})});

  test('its own sheet is used where it has one', async () => {
    const share = jest.fn();
    expect(await shareWith({share})).toBe('shared');
    expect(share).toHaveBeenCalledWith({text: TEXT});
  });

  test('closing the sheet is a cancel, and a refusal rejects', async () => {
    expect(await shareWith(failing('AbortError'))).toBe('cancelled');
    await expect(shareWith(failing('NotAllowedError'))).rejects.toEqual({
      name: 'NotAllowedError',
    });
  });

  test('the text is copied where it has none', async () => {
    const writeText = jest.fn();
    expect(await shareWith({clipboard: {writeText}})).toBe('copied');
    expect(writeText).toHaveBeenCalledWith(TEXT);
  });
});
