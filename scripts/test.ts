import { runNodeTests } from './nodeTests';

void runNodeTests(['domain', 'server', 'app/src', 'simulation', 'scripts']).then(
  (status) => (process.exitCode = status),
);
