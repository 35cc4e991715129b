import { RATE_LIMITED } from '@amikina/rules/refusals';
import { ME_UPDATED } from '@amikina/rules/socketEvents';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createTestPhone,
  enterText,
  pressControl,
  renderApp,
} from '../support';
import { buildMumPost, buildMumThread } from '../support/routes/mums';

const thread = buildMumThread();
const reply = buildMumPost({ parentId: thread.id, text: 'Try the library.' });

const renderCorner = async (posts, me) => {
  const phone = createTestPhone({ me: { isMum: true, ...me } });
  phone.api.state.mumPosts = posts;
  const { session } = await renderApp(phone, { screen: 'MumsCorner' });
  return { phone, session };
};

const renderThread = async () => {
  const rendered = await renderCorner([reply, thread]);
  await pressControl(/^Rainy day ideas/);
  return rendered;
};

const sendReply = async text => {
  await enterText('Your reply', text);
  await pressControl('Send reply');
};

const listReplyTexts = () =>
  screen.getAllByText(/^Try the/).map(element => element.props.children);

test('an unverified mum is told when the corner opens', async () => {
  await renderCorner([thread], { status: 'pending_verification' });
  expect(screen.getByText('This opens once you’re verified')).toBeOnTheScreen();
});

test('a new topic opens as a thread', async () => {
  await renderCorner([]);
  await pressControl('Start a topic');
  await enterText('Topic', 'Sleep tips');
  await enterText('Your post', 'Anything at all?');
  await pressControl('Post');
  expect(screen.getByRole('heading', { name: 'Sleep tips' })).toBeOnTheScreen();
});

test('her reply moves from the field to the end of the thread', async () => {
  await renderThread();
  await sendReply('Try the pool.');
  expect(listReplyTexts()).toEqual(['Try the library.', 'Try the pool.']);
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('');
});

test('a refused reply stays in the field, with the reason', async () => {
  const { phone } = await renderThread();
  phone.api.refuseNext('POST /mum-posts/:id/replies', RATE_LIMITED);
  await sendReply('Try the pool.');
  expect(screen.getByText(RATE_LIMITED.message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue(
    'Try the pool.',
  );
});

test('earlier replies load on request', async () => {
  const { phone } = await renderCorner([reply, thread]);
  phone.api.handleNext('GET /mum-posts/:id/replies', () => ({
    items: [buildMumPost({ text: 'Try the pool.' })],
    nextCursor: 'earlier',
  }));
  await pressControl(/^Rainy day ideas/);
  expect(screen.queryByText(reply.text)).toBeNull();
  await pressControl('Show earlier replies');
  expect(screen.getByText(reply.text)).toBeOnTheScreen();
});

test('a reply can be reported', async () => {
  const { phone } = await renderThread();
  await pressControl('Report post by Amira');
  await pressControl('Spam', 'radio');
  await pressControl('Send report');
  expect(phone.api.listRequests('POST /reports')[0].body).toMatchObject({
    targetType: 'post',
    targetId: reply.id,
  });
});

test('turning the mum toggle off closes the corner and clears its cache', async () => {
  const { phone, session } = await renderThread();
  const readCacheEntries = () =>
    [
      'mums.threads:null',
      `mums.thread:"${thread.id}"`,
      `mums.replies:"${thread.id}"`,
    ].filter(key => session.cache.getItem(key));
  expect(readCacheEntries()).toHaveLength(3);

  phone.api.state.me.isMum = false;
  phone.emitter.push(ME_UPDATED, {});
  await advanceTime();

  expect(screen.queryByText(reply.text)).toBeNull();
  expect(readCacheEntries()).toEqual([]);
});

test('only a retried reply reuses its clientId', async () => {
  const { phone } = await renderThread();
  const route = 'POST /mum-posts/:id/replies';
  phone.api.refuseNext(route, RATE_LIMITED);
  await sendReply('Try the pool.');
  await pressControl('Send reply');
  await sendReply('Try the pool.');
  const [failed, retried, repeated] = phone.api
    .listRequests(route)
    .map(request => request.body.clientId);
  expect(retried).toBe(failed);
  expect(repeated).not.toBe(failed);
});
