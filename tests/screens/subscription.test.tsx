import {screen} from '@testing-library/react-native';
import {t} from '../../src/i18n';
import {noEntitlement} from '../../src/model/access';
import {PREMIUM} from '../support/records';
import {comeBack, failNext, open, phoneWith, press} from './support/app';

const said = outcome => screen.queryByText(t(`premium.outcomes.${outcome}`));
const row = () => screen.getByTestId('settings-subscription');
const PART = {exact: false};

function storeHolds({billing}, entitlement) {
  billing.getEntitlement = billing.restore = async () => entitlement;
}

test('Settings gives the renewal or end on the phone’s own date, where the store gives one', async () => {
  const on = '2027-03-14T23:30:00.000Z';
  const phone = await open();
  await press('open-settings');
  for (const [term, words] of [
    [{renews: true, on}, ['Renews on 15 March 2027']],
    [{renews: false, on}, ['Ends on 15 March 2027']],
    [undefined, []],
  ]) {
    storeHolds(phone, {...PREMIUM, term});
    await comeBack(phone);
    expect(row()).toHaveTextContent('Premium, 6 months', PART);
    expect(
      screen
        .queryAllByText(/^(Renews|Ends) on/)
        .map(each => each.props.children),
    ).toEqual(words);
  }
});

test.each(['nothing', 'failed'])(
  'a Restore’s “%s” goes once a plan is bought',
  async outcome => {
    const {billing} = await open();
    if (outcome === 'failed') {
      failNext(billing, 'restore');
    }
    await press('open-settings', 'settings-restore');
    expect(said(outcome)).toBeVisible();
    await press('settings-subscription', 'paywall-buy');
    expect(row()).toHaveTextContent('Premium, 1 month', PART);
    expect(said(outcome)).toBeNull();
  },
);

test('Today says that Premium has ended, until that is acknowledged', async () => {
  const phone = await open(phoneWith({records: {entitlement: PREMIUM}}));
  expect(screen.getByText(t('premium.ended'))).toBeVisible();
  await press('premium-ended-close');
  await comeBack(phone);
  expect(screen.queryByTestId('premium-ended')).toBeNull();
});

test('a subscription on hold is not called ended, and Settings leads to the store', async () => {
  const phone = phoneWith({records: {entitlement: PREMIUM}});
  storeHolds(phone, {...noEntitlement(phone.clock.now()), held: 'suspended'});
  const manage = jest.spyOn(phone.billing, 'manage');
  await open(phone);
  expect(said('suspended')).toBeVisible();
  expect(screen.queryByText(t('premium.ended'))).toBeNull();

  await press('open-settings', 'settings-subscription');
  expect(row()).toHaveTextContent(t('premium.outcomes.suspended'), PART);
  expect(manage).toHaveBeenCalledTimes(1);
});
