// Runs the server's tests and the simulation on PostgreSQL: TEST_DATABASE_URL's, or a throwaway one.
import { startCluster } from '../server/testing/cluster';
import { runNodeTests } from './nodeTests';

async function testOnPostgres(): Promise<void> {
  const given = process.env.TEST_DATABASE_URL;
  const cluster = given ? undefined : await startCluster();
  process.exitCode = await runNodeTests(['server', 'simulation'], { TEST_DATABASE_URL: cluster?.url ?? given });
  await cluster?.remove();
}

testOnPostgres().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
