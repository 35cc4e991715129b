import closeWithGrace from 'close-with-grace';
import { readConfig } from './config.js';
import { createServices } from './createServices.js';
import { startServer } from './startServer.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

try {
  const services = createServices(readConfig(process.env));
  const server = await startServer(services);
  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger: services.log },
    async ({ err, signal }) => {
      services.log[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
      await server.close();
    },
  );
} catch (error) {
  console.error(`Amikina did not start. ${error.message}`);
  process.exit(1);
}
