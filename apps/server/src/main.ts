import { runCommand } from './command';
import { startServer } from './server';
import { readSettings } from './settings';

await runCommand(async () => {
  const server = await startServer(readSettings(process.env), console.error);
  // The listeners stay on, because under npm one Ctrl-C arrives twice.
  const stopped = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`Vireo's server is listening on port ${server.port}.`);
  await stopped;
  console.log('Finishing the requests in flight.');
  await server.close();
});
