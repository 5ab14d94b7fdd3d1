const HASH_MODULUS = 1_000_003;

/** Returns the same option for the same key, spread evenly over the options. */
export function selectByHash<Option>(key: string, options: readonly [Option, ...Option[]]): Option {
  let hash = 0;
  for (const character of key) {
    hash = (hash * 31 + character.charCodeAt(0)) % HASH_MODULUS;
  }
  return options[hash % options.length] ?? options[0];
}
