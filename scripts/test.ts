import { runNodeTests } from './nodeTests';

void runNodeTests(['domain', 'server', 'app/src', 'simulation']).then((status) => (process.exitCode = status));
