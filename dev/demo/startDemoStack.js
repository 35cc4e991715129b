import { startStack } from '../server/startStack.js';
import { createDemoPhotoStore } from './pictures/demoPhotos.js';
import { seedDemo } from './seedDemo.js';

/** `startStack` with the demo community. */
export async function startDemoStack(options) {
  const stack = await startStack({
    ...options,
    createExtraServices: async ({ pool }) => ({
      photoStore: await createDemoPhotoStore(pool),
    }),
  });
  return { ...stack, demo: await seedDemo(stack.context) };
}
