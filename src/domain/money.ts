// An amount is a decimal string from the server, with its currency's number of decimals.

// Creating a formatter is slow on Hermes, and a slot grid formats dozens of prices.
const formatters = new Map<string, Intl.NumberFormat>();

/** Returns "£54.00". */
export function formatAmount(amount: string, currency: string): string {
  const digitCount = amount.split('.')[1]?.length ?? 0;
  const key = `${currency}:${digitCount}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat('en-GB', {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  formatters.set(key, formatter);
  return formatter.format(Number(amount));
}

/** Returns "£54" or "£54.50". */
export function formatShortAmount(amount: string, currency: string): string {
  return formatAmount(amount.replace(/\.0+$/, ''), currency);
}
