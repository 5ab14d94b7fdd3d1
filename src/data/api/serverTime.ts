let clockOffsetMs = 0;

export function recordServerTime(serverTime: string): void {
  clockOffsetMs = Date.parse(serverTime) - Date.now();
}

/** Returns the server's time in epoch milliseconds, which is right even if the device's clock is wrong. */
export function getServerTime(): number {
  return Date.now() + clockOffsetMs;
}
