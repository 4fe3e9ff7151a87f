import type { Copies, TextStore } from './disk';

/** Rows that are only ever replaced whole, such as the set-up. Either copy is enough, and the durable one is believed. */
export function keptTwice({ durable, spare }: Copies): TextStore {
  return {
    async getItem(key) {
      try {
        return (await durable.getItem(key)) ?? (await spare.getItem(key));
      } catch (error) {
        return (await spare.getItem(key)) ?? Promise.reject(error);
      }
    },
    async setItem(key, value) {
      const [first, second] = await Promise.allSettled([durable.setItem(key, value), spare.setItem(key, value)]);
      if (first.status === 'fulfilled') return;
      if (second.status === 'rejected') throw first.reason;
      // Its older row would hide the spare's.
      await durable.removeItem(key);
    },
    async removeItem(key) {
      await Promise.all([durable.removeItem(key), spare.removeItem(key)]);
    },
  };
}
