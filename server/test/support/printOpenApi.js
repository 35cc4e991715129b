/** Prints the server's OpenAPI document. It opens no connection. */
import { buildServer } from '../../src/buildServer.js';
import { readConfig } from '../../src/config.js';
import { createServices } from '../../src/createServices.js';
import { TEST_SETTINGS } from './testSettings.js';

const config = readConfig(TEST_SETTINGS);
const app = await buildServer(createServices(config));
await app.ready();
console.log(JSON.stringify(app.swagger()));
await app.close();
