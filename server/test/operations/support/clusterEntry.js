/** The production server, with a store that confirms every purchase. */
import { createBenchStoreVerifiers } from '../../../../bench/purchases/storeVerifiers.js';
import { createServices } from '../../../src/createServices.js';
import { runServer } from '../../../src/runServer.js';

await runServer(config => ({
  ...createServices(config),
  storeVerifiers: createBenchStoreVerifiers(),
}));
