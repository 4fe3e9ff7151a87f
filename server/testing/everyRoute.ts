import { succeeded } from './client';
import { completionAt, MONDAY, readingAt, visitAt, type TestStore } from './testStore';

/** The statuses that nobody, the store, another store and an admin get. */
type Statuses = [nobody: number, store: number, otherStore: number, admin: number];

interface Example {
  /** As the router has it, such as `PUT /checks/:id`. */
  route: string;
  method: string;
  path: string;
  body?: Record<string, unknown>;
  statuses: Statuses;
}

const OWN_STORE_OR_ADMIN: Statuses = [401, 200, 403, 200];
const OWN_STORE_ONLY: Statuses = [401, 200, 404, 403];
const ADMIN_ONLY: Statuses = [401, 403, 403, 200];

/** Gives the test store a record of each kind, and then a good request about that store for every route. */
export async function everyRoute({
  tablet,
  office,
  clock,
  store,
  password,
  unit,
  task,
  slotPath,
  cleaningPath,
}: TestStore) {
  const reading = readingAt(clock.now);
  const completion = completionAt(clock.now);
  const visit = visitAt(clock.now);
  await succeeded(tablet('PUT', slotPath, reading));
  await succeeded(tablet('PUT', cleaningPath, completion));
  await succeeded(tablet('POST', '/visits', visit));
  await tablet('PUT', slotPath, readingAt(clock.now));
  await tablet('PUT', cleaningPath, completionAt(clock.now));
  await tablet('PUT', `/checks/${unit.id}_${MONDAY}_0500`, readingAt(clock.now));

  const storeId = store.id;
  await succeeded(tablet('POST', '/auth/login', { login: storeId, password, deviceId: 'lost' }));
  const tablets = await succeeded(office('GET', `/admin/tablets?storeId=${storeId}`));
  const lostTablet = tablets.find(({ deviceId }) => deviceId === 'lost');
  const { status, loggedAt, ...rest } = reading;
  const entered = { ...rest, at: loggedAt };
  const day = `?storeId=${storeId}&date=${MONDAY}`;
  const range = `?storeId=${storeId}&from=${MONDAY}&to=${MONDAY}`;
  const newStore = { name: 'Albany', timeZone: 'Australia/Perth', notifyEmail: 'albany@example.com', password };
  const newUnit = { name: 'Freezer', type: 'freezer', minC: -25, maxC: -15, checkTimes: ['10:00'] };
  const newTask = { name: 'Filters', method: 'Soak them.', frequency: 'weekly', weekday: 5 };

  const table: [route: string, idOrQuery: string, statuses: Statuses, body?: Record<string, unknown>][] = [
    ['GET /health', '', [200, 200, 200, 200]],
    ['POST /auth/login', '', [200, 200, 200, 200], { login: storeId, password, deviceId: 'tablet' }],
    ['POST /auth/verify', '', [401, 204, 401, 401], { password }],
    ['GET /store', `?storeId=${storeId}`, OWN_STORE_OR_ADMIN],
    ['GET /units', `?storeId=${storeId}`, OWN_STORE_OR_ADMIN],
    ['GET /tasks', `?storeId=${storeId}`, OWN_STORE_OR_ADMIN],
    ['GET /day', day, OWN_STORE_OR_ADMIN],
    ['GET /checks', day, OWN_STORE_OR_ADMIN],
    ['GET /cleaning', `?storeId=${storeId}&period=${MONDAY}`, OWN_STORE_OR_ADMIN],
    ['GET /visits', day, OWN_STORE_OR_ADMIN],
    ['PUT /checks/:id', `${unit.id}_${MONDAY}_0900`, OWN_STORE_ONLY, reading],
    ['PUT /cleaning/:id', `${task.id}_${MONDAY}`, OWN_STORE_ONLY, completion],
    ['POST /entries', '', OWN_STORE_ONLY, { kind: 'reading', slotId: `${unit.id}_${MONDAY}_0900`, ...entered }],
    ['GET /entries', day, OWN_STORE_OR_ADMIN],
    ['GET /units/:id/readings', unit.id + range, OWN_STORE_OR_ADMIN],
    ['GET /log', `?storeId=${storeId}&period=${MONDAY}`, OWN_STORE_OR_ADMIN],
    ['GET /stamps', `?storeId=${storeId}`, OWN_STORE_OR_ADMIN],
    ['GET /admin/stamp', '', ADMIN_ONLY],
    [
      'POST /visits/restored',
      '',
      OWN_STORE_ONLY,
      { ...visit.public, inAt: store.createdAt, cardExpired: false, erased: false, emailStatus: 'sent' },
    ],
    ['POST /visits', '', OWN_STORE_ONLY, visit],
    ['PATCH /visits/:id/checkout', visit.public.id, OWN_STORE_ONLY, { outAt: clock.now }],
    ['POST /visits/retry-emails', '', [401, 202, 202, 202]],
    ['GET /admin/mail', '', ADMIN_ONLY],
    ['GET /admin/admins', '', ADMIN_ONLY],
    ['POST /admin/admins', '', ADMIN_ONLY, { email: 'second@example.com', password }],
    [
      'PATCH /admin/admins/:email',
      'second@example.com',
      ADMIN_ONLY,
      { password, alerts: false, digest: true, timeZone: 'UTC' },
    ],
    ['DELETE /admin/admins/:email', 'second@example.com', [401, 403, 403, 204]],
    ['GET /admin/tablets', `?storeId=${storeId}`, ADMIN_ONLY],
    ['DELETE /admin/tablets/:id', lostTablet.id, [401, 403, 403, 204]],
    ['GET /admin/stores', '', ADMIN_ONLY],
    ['POST /admin/stores', '', ADMIN_ONLY, { ...newStore, submissionId: 'first' }],
    [
      'PATCH /admin/stores/:id',
      storeId,
      ADMIN_ONLY,
      { name: 'South Fremantle', timeZone: store.timeZone, active: true },
    ],
    [
      'POST /admin/import',
      '',
      ADMIN_ONLY,
      { runId: 'first', copyFrom: storeId, evenHandedOver: false, stores: [{ ...newStore, key: 'albany' }] },
    ],
    ['GET /admin/import', '', ADMIN_ONLY],
    ['POST /admin/import/handover', '', [401, 403, 403, 204], { runId: 'first' }],
    ['POST /admin/units', '', ADMIN_ONLY, { storeId, ...newUnit, submissionId: 'first' }],
    ['PATCH /admin/units/:id', unit.id, ADMIN_ONLY, { ...newUnit, name: 'Ice', archived: false }],
    ['POST /admin/tasks', '', ADMIN_ONLY, { storeId, ...newTask, submissionId: 'first' }],
    ['PATCH /admin/tasks/:id', task.id, ADMIN_ONLY, { ...newTask, name: 'Hood', archived: false }],
    ['PATCH /admin/stores', '', ADMIN_ONLY, { ids: [storeId], set: { notifyEmail: 'area@example.com' } }],
    ['PATCH /admin/units', '', ADMIN_ONLY, { ids: [unit.id], where: { type: 'freezer' }, set: { maxC: -12 } }],
    ['PATCH /admin/tasks', '', ADMIN_ONLY, { where: { name: 'Hood' }, set: { weekday: 2 }, preview: true }],
    ['POST /admin/units/many', '', ADMIN_ONLY, { storeIds: [storeId], ...newUnit, name: 'Chest freezer' }],
    ['POST /admin/tasks/many', '', ADMIN_ONLY, { storeIds: [storeId], ...newTask, name: 'Drains' }],
    ['GET /admin/set-aside', day, ADMIN_ONLY],
    ['GET /report', range, OWN_STORE_OR_ADMIN],
    ['GET /admin/attention', `${range}&state=all`, ADMIN_ONLY],
    ['POST /admin/reviews', '', [401, 403, 403, 204], { ids: [`set_aside.${storeId}.${MONDAY}`], note: 'Rang' }],
    ['GET /admin/summary', `?from=${MONDAY}&to=${MONDAY}`, ADMIN_ONLY],
    ['GET /admin/export/checks.csv', range, ADMIN_ONLY],
    ['GET /admin/export/cleaning.csv', range, ADMIN_ONLY],
    ['GET /admin/export/visits.csv', range, ADMIN_ONLY],
    ['GET /admin/export/set-aside.csv', range, ADMIN_ONLY],
    ['GET /admin/export/entries.csv', range, ADMIN_ONLY],
    ['POST /admin/visits/search', '', ADMIN_ONLY, { text: visit.public.name }],
    ['GET /admin/visits/:id', visit.public.id, ADMIN_ONLY],
    ['DELETE /admin/visits/:id/personal-data', visit.public.id, [401, 403, 403, 204]],
    ['POST /admin/visits/erase', '', [401, 403, 403, 204], { ids: [visit.public.id] }],
    ['GET /admin/changes', `?storeId=${storeId}&after=1000`, ADMIN_ONLY],
    ['POST /auth/lock', '', [401, 403, 403, 204]],
    ['POST /auth/logout', '', [401, 204, 204, 204]],
  ];
  return table.map(([route, idOrQuery, statuses, body]): Example => {
    const [method, url] = route.split(' ');
    const [, id, query] = /^([^?]*)(.*)$/.exec(idOrQuery)!;
    return {
      route,
      method,
      path: url.replace(/:\w+/, id) + query,
      body,
      statuses,
    };
  });
}
