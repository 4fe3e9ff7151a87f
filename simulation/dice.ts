import { createHash } from 'node:crypto';

/** Repeatable chance. Each name is a stream of its own, so one part's throws do not shift another's. */
export function createDice(name: string) {
  let pool = Buffer.alloc(0);
  let refills = 0;

  function bytes(count: number) {
    if (pool.length < count)
      pool = createHash('shake256', { outputLength: 4096 }).update(`${name}#${refills++}`).digest();
    const taken = pool.subarray(0, count);
    pool = pool.subarray(count);
    return taken;
  }
  const fraction = () => bytes(4).readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1));

  return {
    between,
    chance: (odds: number) => fraction() < odds,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)],
    uuid: () =>
      bytes(16)
        .toString('hex')
        .replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-a$4-$5'),
  };
}

export type Dice = ReturnType<typeof createDice>;
