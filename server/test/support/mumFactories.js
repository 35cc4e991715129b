import { createReply, createThread } from '../../src/features/mums/actions.js';
import { getViewer } from './memberFactories.js';

/** Starts a thread as `author`, who must be a verified mum. */
export const createMumThread = async (context, author, overrides) =>
  createThread(context, await getViewer(context, author), {
    topic: 'Rainy day ideas',
    text: 'Where do you take a toddler when it pours?',
    ...overrides,
  });

export const createMumReply = async (
  context,
  author,
  thread,
  text = 'The library has a lovely corner.',
) =>
  createReply(context, await getViewer(context, author), thread.id, { text });
