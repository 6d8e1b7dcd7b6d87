import {testServices} from '../../../tests/support/harness';

test("the sample store's plan says when it ends, and ends then", async () => {
  const {billing, clock} = testServices({at: '2027-01-31T12:00Z'});
  await billing.purchase('1m');
  const {term} = await billing.getEntitlement();
  expect(term.renews).toBe(false);
  expect(Date.parse(term.on)).toBe(Date.parse('2027-02-28T12:00Z'));
  clock.set(term.on);
  expect(await billing.getEntitlement()).toMatchObject({premium: false});
});
