import { formatAmount, formatShortAmount } from './money';

test.each([
  ['54.00', 'GBP', '£54.00'],
  ['5000', 'JPY', '¥5,000'],
])('formats %s %s with the decimals that the server sent', (amount, currency, expected) => {
  expect(formatAmount(amount, currency)).toBe(expected);
});

test.each([
  ['50.00', '£50'],
  ['54.50', '£54.50'],
])('shortens %s only if it is whole', (amount, expected) => {
  expect(formatShortAmount(amount, 'GBP')).toBe(expected);
});
