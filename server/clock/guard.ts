import type { FastifyInstance } from 'fastify';
import { Refusal } from '../http/Refusal';
import type { Route } from '../http/route';
import type { ClockWatch } from './ClockWatch';

async function refuseIfBehind(clock: ClockWatch): Promise<void> {
  const fault = await clock.fault();
  if (fault) throw new Refusal('unavailable', fault);
}

/** Refuses the API's calls before anything is noted of them. The web app is still served. */
export function guardRequests(app: FastifyInstance, routes: Route[], clock: ClockWatch): void {
  const urls = new Set<string | undefined>(routes.map(({ url }) => url));
  app.addHook('onRequest', async ({ routeOptions }) => {
    if (urls.has(routeOptions.url)) await refuseIfBehind(clock);
  });
}

/** The clock can also go back while a write's body is on its way, or while a read is held. */
export function guarded(route: Route, clock: ClockWatch): Route {
  return {
    ...route,
    async handle(call) {
      await refuseIfBehind(clock);
      const answer = await route.handle(call);
      if (route.method === 'GET') await refuseIfBehind(clock);
      return answer;
    },
  };
}
