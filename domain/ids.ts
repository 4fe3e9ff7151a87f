/**
 * A version 7 UUID, from the time and 10 random bytes. New ones lie together in the server's index, so a commit of many
 * entries writes one page of it and not one for each. Nothing reads the time, so a wrong clock does no harm.
 */
export function timeOrderedId(now: number, random: Uint8Array): string {
  const bytes = [(random[0] & 0x0f) | 0x70, random[1], (random[2] & 0x3f) | 0x80, ...random.subarray(3, 10)];
  const time = Math.abs(Math.trunc(now)).toString(16).padStart(12, '0').slice(-12);
  const hex = time + bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
