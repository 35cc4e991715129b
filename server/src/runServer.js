import closeWithGrace from 'close-with-grace';
import { readConfig } from './config.js';
import { startServer } from './startServer.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Runs the server until a signal or an uncaught error ends the process. */
export const runServer = async createServices => {
  try {
    const services = createServices(readConfig(process.env));
    const server = await startServer(services);
    // One failed background promise must not disconnect every member.
    process.on('unhandledRejection', err =>
      services.log.error({ err }, 'Unhandled rejection'),
    );
    closeWithGrace(
      {
        delay: SHUTDOWN_TIMEOUT_MS,
        logger: services.log,
        skip: ['unhandledRejection'],
      },
      async ({ err, signal }) => {
        services.log[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
        await server.close();
      },
    );
  } catch (error) {
    console.error(`Amikina did not start. ${error.message}`);
    process.exit(1);
  }
};
