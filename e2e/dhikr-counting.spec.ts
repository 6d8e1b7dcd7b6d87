import {expect, test} from '@playwright/test';
import {launch, press} from './support/app';
import {reopen, tapDhikr} from './support/user';

const expectCount = (page, count) =>
  expect(page.getByTestId('dhikr-count')).toHaveText(String(count));

test.beforeEach(async ({page}) => {
  await launch(page);
  await press(page, 'tab-dhikr');
});

test('1,000 rapid taps and a reload give 1,000', async ({page}) => {
  test.slow();
  await press(page, 'dhikr-target-100');
  for (let hundred = 0; hundred < 10; hundred++) {
    await tapDhikr(page, 100);
  }
  await expectCount(page, '1,000');

  await reopen(page);
  await press(page, 'tab-dhikr');
  await expectCount(page, '1,000');
  await expect(page.getByTestId('dhikr-target-100')).toBeChecked();
});

test('Space and Enter each count one, and a right click counts none', async ({
  page,
}) => {
  const area = page.getByTestId('dhikr-tap');
  await area.click({button: 'right'});
  await area.press('Space');
  await area.press('Enter');
  await area.press('Space');
  await expectCount(page, 3);
  await expect(area).toHaveAccessibleName(/^3 of 33/);
});

test('Undo takes one back, and stops at 0', async ({page}) => {
  await tapDhikr(page, 2);
  await press(page, 'dhikr-undo');
  await expectCount(page, 1);
  await press(page, 'dhikr-undo');
  await expectCount(page, 0);
  await expect(page.getByTestId('dhikr-undo')).toBeDisabled();
});

test('Reset asks first in mid-count, and not once the target is reached', async ({
  page,
}) => {
  await tapDhikr(page, 12);
  await press(page, 'dhikr-reset', 'dialog-cancel');
  await expectCount(page, 12);
  await press(page, 'dhikr-reset', 'dialog-confirm');
  await expectCount(page, 0);

  await tapDhikr(page, 33);
  await press(page, 'dhikr-reset');
  await expectCount(page, 0);
  await press(page, 'dhikr-completions');
  await expect(page.getByTestId('dhikr-completion')).toHaveCount(1);
});

test.describe('on a touch screen', () => {
  test.use({hasTouch: true, isMobile: true});

  const TAPS_A_SECOND = 15;

  /** Sends touches stamped at the pace of a fast counter, however slow the machine is. */
  async function thumbsOn(page) {
    const device = await page.context().newCDPSession(page);
    await page.getByTestId('dhikr-tap').click({trial: true});
    const box = await page.getByTestId('dhikr-tap').boundingBox();
    const y = box.y + box.height * 0.7;
    let timestamp = Date.now() / 1000;
    const send =
      type =>
      (...touchPoints) =>
        device.send('Input.dispatchTouchEvent', {type, touchPoints, timestamp});
    return {
      left: {id: 0, x: box.x + box.width * 0.3, y},
      right: {id: 1, x: box.x + box.width * 0.7, y},
      /** Takes every finger that is then on the glass. */
      land(...fingers) {
        timestamp += 1 / TAPS_A_SECOND;
        return send('touchStart')(...fingers);
      },
      slide: send('touchMove'),
      lift: send('touchEnd'),
    };
  }

  test('one thumb at 15 taps a second counts each tap once', async ({page}) => {
    const {left, land, lift} = await thumbsOn(page);
    for (let tap = 0; tap < 45; tap++) {
      await land(left);
      await lift(left);
    }
    await expectCount(page, 45);
  });

  test('alternating thumbs count once each, though one lands before the other lifts', async ({
    page,
  }) => {
    const {left, right, land, lift} = await thumbsOn(page);
    await land(left);
    for (let tap = 1; tap < 60; tap++) {
      await land(left, right);
      await lift(tap % 2 ? left : right);
    }
    await lift();
    await expectCount(page, 60);
  });

  test('a finger that slides counts once', async ({page}) => {
    const {left, land, slide, lift} = await thumbsOn(page);
    for (let tap = 0; tap < 30; tap++) {
      await land(left);
      for (const distance of [1, 2]) {
        await slide({
          ...left,
          x: left.x + tap * distance,
          y: left.y - tap * distance,
        });
      }
      await lift();
    }
    await expectCount(page, 30);
  });
});
