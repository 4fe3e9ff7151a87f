import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { noteAnswer } from './arrivals';
import type { Dice } from './dice';
import { serverTime, type Key, type World } from './world';

type Request = InternalAxiosRequestConfig;

const MISHAPS = [
  'lost request',
  'dropped reply',
  'timeout',
  '5xx',
  '5xx after commit',
  '429',
  'kill in flight',
] as const;

/** One tablet's way to the server. Requests pass one at a time, so that a seed gives the same order again. */
export function createNetwork(world: World, dice: Dice, kill: () => void, beingGivenBack: () => Set<Key>) {
  const stragglers: Request[] = [];
  let turn: Promise<unknown> = Promise.resolve();
  const network = { state: 'good' as 'good' | 'flaky' | 'offline' | 'login page', carry, landStragglers };

  async function pass(config: Request) {
    const reply = await world.chain.inject(config.method!.toUpperCase(), axios.getUri(config), {
      headers: (config.data ? config.headers : config.headers.concat().setContentType(false)).toJSON(true) as never,
      body: config.data,
    });
    noteAnswer(world, config, reply, beingGivenBack);
    // An email's outcome changes stamps, so a seed repeats only if none is sent in the background.
    const mayHaveWoken = config.method !== 'get' && (reply.status < 300 || reply.body?.setAside);
    if (mayHaveWoken) await world.chain.server().outbox.deliver();
    await world.afterRequest();
    return { status: reply.status, headers: reply.headers, data: reply.body };
  }

  function refusal(status: number, code: string) {
    const data = { error: { code, message: 'Try again.' } };
    return { status, headers: { 'x-server-time': String(serverTime(world)) }, data };
  }

  async function answer(config: Request, isAlive: () => boolean) {
    const lost = () => new AxiosError('Network Error', 'ERR_NETWORK');
    if (!isAlive() || network.state === 'offline') throw lost();
    if (network.state === 'login page') return { status: 200, headers: {}, data: '<h1>Guest Wi-Fi</h1>' };
    if (world.clock.now < world.downUntil) return { status: 502, headers: {}, data: 'Bad Gateway' };
    if (network.state === 'good' || dice.chance(0.75)) return pass(config);

    let mishap = dice.pick(MISHAPS);
    if (mishap === 'kill in flight' && dice.chance(0.9)) mishap = 'dropped reply';
    world.count(mishap);
    switch (mishap) {
      case 'lost request':
        throw lost();
      case 'timeout':
        stragglers.push(config);
        throw new AxiosError('Timeout', 'ECONNABORTED');
      case '429':
        return refusal(429, 'too_many_attempts');
      case '5xx':
        return refusal(503, 'unavailable');
    }
    await pass(config);
    if (mishap === '5xx after commit') return refusal(500, 'unavailable');
    if (mishap === 'kill in flight') kill();
    throw lost();
  }

  function carry(config: Request, isAlive: () => boolean) {
    const reply = turn.then(() => answer(config, isAlive));
    turn = reply.catch(() => undefined);
    return reply as Promise<AxiosResponse>;
  }

  /** A request that timed out still arrives, after its own retry and in reverse order. */
  async function landStragglers() {
    for (const config of stragglers.splice(0).reverse()) await pass(config);
  }

  return network;
}
