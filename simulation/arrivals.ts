import { DEVICE_TIME_HEADER } from '@storelog/domain/wire/answers';
import type { InternalAxiosRequestConfig as Request } from 'axios';
import type { Answer } from '../server/testing/client';
import { isBehindItsRecords, timeFor } from './timeRules';
import { checkOutKey, serverTime, type Key, type World } from './world';

/** What a request carries of a person's, if anything. */
function cargoOf({ url, data }: Request) {
  const body = data ? JSON.parse(data) : {};
  const visit = body.public ?? body;
  if (body.submissionId) {
    return {
      key: body.submissionId,
      claimed: body.loggedAt ?? body.doneAt ?? body.at,
      hasNoWindow: body.kind === 'extra',
    };
  }
  if (visit.inAt) return { key: visit.id, claimed: visit.inAt, hasNoWindow: true };
  return body.outAt && { key: checkOutKey(url!.split('/')[2]), claimed: body.outAt, hasNoWindow: true };
}

/** After a second restore, a tablet can be sending an entry before it knows that the one ahead is lost again. */
function checkOrder(world: World, key: Key, story: { submissionId?: Key }[], beingGivenBack: () => Set<Key>) {
  const first = world.firstPlaces.get(key);
  if (!first) {
    const behind = story.flatMap(({ submissionId }) => submissionId ?? []).filter((other) => other !== key);
    world.firstPlaces.set(key, { behind, restores: world.restores });
  } else if (first.behind.length > 0 && world.restores === first.restores + 1) {
    const inHand = beingGivenBack();
    const overtaken = first.behind.find((other) => inHand.has(other) && !world.stored.arrivals.has(other));
    if (inHand.has(key) && overtaken) world.broken.push(`Out of order: ${key} was given back before ${overtaken}`);
  }
}

/** By a server clock that is behind, or that was ahead, a visit can seem later than the restore that took it. */
function isMistimedVisit(world: World, request: Request) {
  return request.url === '/visits/restored' && (world.clock.serverLead < 0 || world.mistimed.has(cargoOf(request).key));
}

/** Watches the wire, and notes what the server says that it has taken. */
export function noteAnswer(world: World, request: Request, { status, body }: Answer, beingGivenBack: () => Set<Key>) {
  const { stored } = world;
  world.count('requests');
  if (isBehindItsRecords(world)) {
    world.count('request refused for the server’s clock');
    if (status !== 503) world.broken.push(`Served by a clock behind the records: ${request.url} got ${status}`);
  } else if (status === 403 && isMistimedVisit(world, request)) {
    world.count('restored visit refused by a wrong server clock');
  } else if (status >= 500 || status === 400 || status === 403) {
    world.broken.push(`Unexpected answer: ${request.url} got ${status}: ${JSON.stringify(body)}`);
  }

  const cargo = (status === 200 || body?.setAside) && cargoOf(request);
  if (!cargo || stored.arrivals.has(cargo.key)) return;
  const { key, claimed, hasNoWindow } = cargo;
  if (body.story) checkOrder(world, key, body.story, beingGivenBack);
  const deviceTime = Number(request.headers[DEVICE_TIME_HEADER]) || undefined;
  stored.arrivals.set(key, { at: timeFor(world, claimed, deviceTime, hasNoWindow), receivedAt: serverTime(world) });
  stored.lastArrivalAt = Math.max(stored.lastArrivalAt, serverTime(world));
  if (world.clock.serverLead !== 0) world.mistimed.add(key);
  if (world.awaited.delete(key) || world.gone.delete(key)) world.count('given back after a restore');
}
