/** How far the device's clock is ahead of UTC at that moment. */
export function offsetMin(utcMs: number): number {
  return -new Date(utcMs).getTimezoneOffset();
}
