/** Enough of a device's id to tell a store's tablets apart, and short enough to read out on the phone. */
export function deviceCode(deviceId: string): string {
  return [...deviceId].slice(-4).join('').toUpperCase();
}
