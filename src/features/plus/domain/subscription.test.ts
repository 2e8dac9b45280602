import { NO_ENTITLEMENT } from './billing';
import { getSubscriptionStatus, getYearlySavingPercent } from './subscription';

const now = Date.parse('2027-01-13T08:00:00Z');
const yesterday = '2027-01-12T08:00:00Z';
const tomorrow = '2027-01-14T08:00:00Z';

test.each([
  ['free', {}],
  ['trial', { active: true, plan: 'yearly', trialEnds: tomorrow }],
  ['active', { active: true, plan: 'yearly', trialEnds: yesterday }],
  ['active', { active: true, plan: 'monthly', expiresAt: yesterday }],
  ['lapsed', { plan: 'monthly', expiresAt: yesterday }],
] as const)('the status is %s for %j', (expected, fields) => {
  expect(getSubscriptionStatus({ ...NO_ENTITLEMENT, ...fields }, now)).toBe(
    expected
  );
});

describe('getYearlySavingPercent', () => {
  const monthly = {
    id: 'monthly',
    price: '',
    amount: 1.49,
    trialDays: null,
  } as const;
  const yearly = {
    id: 'yearly',
    price: '',
    amount: 9.99,
    trialDays: null,
  } as const;

  test('rounds down', () => {
    expect(getYearlySavingPercent([monthly, yearly])).toBe(44);
  });

  test('is 0 when the yearly plan costs more', () => {
    expect(getYearlySavingPercent([monthly, { ...yearly, amount: 20 }])).toBe(
      0
    );
  });

  test('is 0 without a monthly plan', () => {
    expect(getYearlySavingPercent([yearly])).toBe(0);
  });
});
