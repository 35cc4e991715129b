import { FORBIDDEN, NOT_FOUND, SERVER_ERROR } from '@amikina/rules/refusals';
import { MEMBER_HIDDEN } from '@amikina/rules/socketEvents';
import { act, screen } from '@testing-library/react-native';
import { CachedList, Screen, Text } from '../../src/components/common';
import { MAX_CACHE_LENGTH } from '../../src/services/boundedCache';
import { listBlocks } from '../../src/services/safetyApi';
import { defineCachedList } from '../../src/store/cachedList';
import { defineCachedResource } from '../../src/store/cachedResource';
import { formatDay, formatListTime, formatTime } from '../../src/utils/dates';
import {
  advanceTime,
  createTestPhone,
  pressControl,
  renderInSession,
  startSession,
} from '../support';

const LIST_ROUTE = 'GET /blocks';
const [anna, mia, zoe] = ['anna', 'mia', 'zoe'].map(id => ({ id }));

const useMembers = defineCachedList({
  name: 'members',
  fetchPage: listBlocks,
  involvesMember: (item, memberId) => item.id === memberId,
});

const openList = async phone => {
  const app = await startSession(phone, { features: [] });
  return {
    ...phone,
    ...app,
    getList: useMembers.getStore(app.session).getState,
  };
};

const loadList = async items => {
  const phone = await openList(createTestPhone());
  phone.api.state.blocks = items;
  await phone.getList().refresh();
  return phone;
};

const queuePages = (api, pages) =>
  pages.forEach((items, index) =>
    api.handleNext(LIST_ROUTE, () => ({
      items,
      nextCursor: pages[index + 1] ? `page${index + 1}` : null,
    })),
  );

describe('defineCachedList', () => {
  test('has its rows after a restart, before any request', async () => {
    const phone = await loadList([anna, mia]);
    phone.stop();
    const { getList } = await openList(phone);
    expect(getList()).toMatchObject({ items: [anna, mia], isLoading: false });
  });

  test.each([
    [SERVER_ERROR, [anna]],
    [{ status: 0 }, [anna]],
    [FORBIDDEN, []],
    [NOT_FOUND, []],
  ])('after failure %j the rows are %j', async (failure, expectedItems) => {
    const { api, getList } = await loadList([anna]);
    api.refuseNext(LIST_ROUTE, failure);
    await getList().refresh();
    expect(getList().items).toEqual(expectedItems);
  });

  test('ignores an overtaken response', async () => {
    const { api, getList } = await loadList([anna]);
    const deliverResponse = api.deferNext(LIST_ROUTE);
    getList().refresh();
    await advanceTime();
    api.state.blocks = [mia];
    await getList().refresh();
    deliverResponse();
    await advanceTime();
    expect(getList().items).toEqual([mia]);
  });

  test('a response in flight does not restore a removed row', async () => {
    const { api, getList } = await loadList([anna, mia]);
    const deliverResponse = api.deferNext(LIST_ROUTE);
    getList().refresh();
    await advanceTime();
    api.state.blocks = [mia];
    getList().updateItems(items => items.slice(1));
    deliverResponse();
    await advanceTime();
    expect(getList().items).toEqual([mia]);
  });

  test('appends a page without repeating a row', async () => {
    const { api, getList } = await loadList([]);
    queuePages(api, [
      [anna, mia],
      [mia, zoe],
    ]);
    await getList().refresh();
    await getList().loadMore();
    expect(getList().items).toEqual([anna, mia, zoe]);
  });

  test('a refresh reloads every loaded page', async () => {
    const { api, getList } = await loadList([]);
    queuePages(api, [[anna], [mia]]);
    await getList().refresh();
    await getList().loadMore();
    queuePages(api, [[zoe], [anna]]);
    await getList().refresh();
    expect(getList().items).toEqual([zoe, anna]);
  });

  test('member:hidden removes her rows', async () => {
    const { emitter, getList } = await loadList([anna, mia]);
    emitter.push(MEMBER_HIDDEN, { memberId: mia.id });
    expect(getList().items).toEqual([anna]);
  });

  test('member:hidden purges a list that was not opened since the restart', async () => {
    const phone = await loadList([anna, mia]);
    phone.stop();
    const { session } = await startSession(phone, { features: [] });
    phone.emitter.push(MEMBER_HIDDEN, { memberId: mia.id });
    expect(useMembers.getStore(session).getState().items).not.toContainEqual(
      mia,
    );
  });
});

test('a cached resource keeps one value per key', async () => {
  const useMember = defineCachedResource({
    name: 'member',
    fetchData: async (_client, id) => ({ id }),
  });
  const { session } = await loadList([]);
  await useMember.getStore(session, anna.id).getState().refresh();
  expect(useMember.getStore(session, anna.id).getState().data).toEqual(anna);
  expect(useMember.getStore(session, mia.id).getState().data).toBeNull();
});

test('the cache evicts the least recently written entry', async () => {
  const { services, session } = await loadList([]);
  for (const key of ['first', 'second', 'third']) {
    await session.cache.setItem(key, 'x'.repeat(MAX_CACHE_LENGTH / 2));
  }
  expect(await services.createStorage('cache').getAllKeys()).toEqual([
    'ownerId',
    'second',
    'third',
  ]);
});

describe('CachedList', () => {
  const MemberList = () => (
    <Screen>
      <CachedList
        list={useMembers()}
        renderItem={({ item }) => <Text>{item.id}</Text>}
        empty={<Text>Nobody</Text>}
      />
    </Screen>
  );

  test('offers a retry when nothing is cached', async () => {
    const phone = createTestPhone();
    const { stop } = await startSession(phone, { features: [] });
    stop();
    phone.setOnline(false);
    await renderInSession(phone, <MemberList />);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('shows cached rows under the Offline banner, then catches up', async () => {
    const phone = await loadList([anna]);
    phone.stop();
    phone.setOnline(false);
    await renderInSession(phone, <MemberList />);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText(anna.id)).toBeOnTheScreen();

    phone.api.state.blocks = [];
    act(() => phone.setOnline(true));
    await advanceTime();
    expect(screen.queryByText('Offline')).toBeNull();
    expect(screen.getByText('Nobody')).toBeOnTheScreen();
  });
});

test('a render error is reported and the screen can be retried', async () => {
  const consoleError = jest.spyOn(console, 'error').mockReturnValue();
  const failure = new Error('Render failed');
  let shouldFail = true;
  const FailingScreen = () => {
    if (shouldFail) {
      throw failure;
    }
    return <Text>Recovered</Text>;
  };
  const phone = createTestPhone();
  await renderInSession(phone, <FailingScreen />);
  expect(phone.services.crashReporter.recordError).toHaveBeenCalledWith(
    failure,
  );

  shouldFail = false;
  await pressControl('Try again');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});

describe('date formats', () => {
  const now = new Date(2027, 2, 10, 12);

  test.each([
    ['2027-03-10', 'Today'],
    ['2027-03-11T00:30', 'Tomorrow'],
    ['2027-03-13', 'Sat 13 Mar'],
    ['2028-01-01', 'Sat 1 Jan 2028'],
  ])('formatDay(%s) is %s', (value, expected) => {
    expect(formatDay(value, now)).toBe(expected);
  });

  test.each([
    ['2027-03-10T09:05', '09:05'],
    ['2027-03-09T23:59', 'Yesterday'],
    ['2027-03-04T10:00', 'Thu'],
    ['2027-03-03T10:00', '3 Mar'],
  ])('formatListTime(%s) is %s', (value, expected) => {
    expect(formatListTime(value, now)).toBe(expected);
  });

  test('formatTime shows a wall-clock time as written', () => {
    expect(formatTime('2027-03-28T02:30')).toBe('02:30');
  });
});
