import { startChain } from '../../server/testing/harness';

/** Runs in a process of its own, as Jest's React Native environment cannot host the server. */
async function serve() {
  const shiftMs = Number(process.argv[2]);
  const chain = await startChain({ now: () => Date.now() + shiftMs });
  const { store, password } = await chain.createStore({ name: 'Fremantle', timeZone: 'Australia/Perth' });
  await chain.createUnit(store.id, { name: 'Dairy fridge', type: 'fridge', minC: 0, maxC: 5, checkTimes: ['09:00'] });
  await chain.createTask(store.id, { name: 'Sanitise slicer', method: 'Unplug it first.', frequency: 'daily' });
  process.on('disconnect', () => void chain.close());
  const { token, login, password: adminPassword } = chain.admin;
  process.send!({ url: chain.url, storeId: store.id, password, adminToken: token, adminLogin: login, adminPassword });
}

void serve();
