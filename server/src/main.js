import { createServices } from './createServices.js';
import { runServer } from './runServer.js';

await runServer(createServices);
