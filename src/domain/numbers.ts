const integerFormat = new Intl.NumberFormat('en-GB');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Returns "+3", "0" or "−1,200". */
export function formatSignedInteger(value: number): string {
  return value > 0 ? `+${formatInteger(value)}` : formatInteger(value).replace('-', '−');
}
