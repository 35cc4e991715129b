import { NOT_FOUND, RATE_LIMITED } from '@amikina/rules/refusals';
import { MEMBER_HIDDEN } from '@amikina/rules/socketEvents';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { Deck } from '../../src/features/discover/components/Deck';
import { useDeckStore } from '../../src/features/discover/store/deckStore';
import {
  advanceTime,
  buildId,
  createTestPhone,
  pressControl,
  renderApp,
  renderInSession,
  startSession,
  VIENNA,
} from '../support';
import { buildCard, CARD_PAGE_SIZE } from '../support/routes/discover';

const mia = buildCard();
const clara = buildCard({ firstName: 'Clara' });

const createPhone = ({ cards = [mia, clara], me } = {}) => {
  const phone = createTestPhone({ me });
  phone.api.state.cards = cards;
  return phone;
};

const queryTopCard = ({ firstName }) =>
  screen.queryByLabelText(new RegExp(`^${firstName}, \\d+\\. `));

const listBodies = (phone, route) =>
  phone.api.listRequests(route).map(request => request.body);

const dragTopCard = async ({ distance, velocityX = 0 }) => {
  const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props;
  const [pan] = gesture.toGestureArray();
  act(() =>
    fireGestureHandler(pan, [
      { absoluteX: 0 },
      { absoluteX: distance / 4 },
      { absoluteX: distance / 2 },
      { absoluteX: distance, velocityX },
    ]),
  );
  await advanceTime();
};

describe('swiping', () => {
  test.each([
    ['a drag to the right', { distance: 400 }, 'POST /cheers'],
    ['a drag to the left', { distance: -400 }, 'POST /skips'],
    ['a short flick', { distance: 60, velocityX: 1500 }, 'POST /cheers'],
  ])('%s shows the next card before the reply', async (_name, drag, route) => {
    const phone = createPhone();
    await renderInSession(phone, <Deck />);
    phone.api.deferNext(route);

    await dragTopCard(drag);

    expect(phone.api.listRequests(route)).toHaveLength(1);
    expect(queryTopCard(clara)).toBeOnTheScreen();
  });

  test.each([
    ['a short drag', { distance: 60 }],
    ['a long drag flicked back', { distance: 400, velocityX: -1500 }],
  ])('%s decides nothing and causes no render', async (_name, drag) => {
    const handleRender = jest.fn();
    await renderInSession(
      createPhone(),
      <Profiler id="deck" onRender={handleRender}>
        <Deck />
      </Profiler>,
    );
    handleRender.mockClear();

    await dragTopCard(drag);

    expect(handleRender).not.toHaveBeenCalled();
    expect(queryTopCard(mia)).toBeOnTheScreen();
  });

  test.each([
    ['Cheer Mia', 'POST /cheers'],
    ['Skip Mia', 'POST /skips'],
  ])('a refused "%s" brings the card back', async (label, route) => {
    const phone = createPhone();
    await renderInSession(phone, <Deck />);
    phone.api.refuseNext(route, RATE_LIMITED);

    await pressControl(label);

    expect(queryTopCard(mia)).toBeOnTheScreen();
    expect(screen.getByText(RATE_LIMITED.message)).toBeOnTheScreen();
  });

  test('a cheer in flight counts towards the cap', async () => {
    const phone = createPhone();
    phone.api.state.allowance.cheersLeft = 1;
    await renderInSession(phone, <Deck />);
    phone.api.deferNext('POST /cheers');
    await pressControl('Cheer Mia');

    await pressControl('Cheer Clara');

    expect(screen.getByText('Daily cheers used up')).toBeOnTheScreen();
    expect(listBodies(phone, 'POST /cheers')).toEqual([{ toUserId: mia.id }]);
  });
});

describe('deck store', () => {
  const cards = Array.from({ length: 2 * CARD_PAGE_SIZE }, () => buildCard());
  let phone;
  let store;
  let stop;

  beforeEach(async () => {
    phone = createPhone({ cards });
    const controls = await startSession(phone);
    store = useDeckStore.getStore(controls.session);
    ({ stop } = controls);
  });

  afterEach(() => stop());

  test('loads more cards before the deck runs out', async () => {
    await store.getState().skipCard(cards[0]);
    await store.getState().skipCard(cards[1]);
    await advanceTime();

    expect(store.getState().cards).toEqual(cards.slice(2, 2 + CARD_PAGE_SIZE));
  });

  test.each(['skipCard', 'cheerCard'])(
    'a page read before %s does not bring the card back',
    async action => {
      const releasePage = phone.api.deferNext('GET /discover');
      store.getState().refresh();
      await advanceTime();

      store.getState()[action](cards[0]);
      releasePage();
      await advanceTime();

      expect(store.getState().cards).not.toContainEqual(cards[0]);
    },
  );

  test('a refresh keeps the top card on top', async () => {
    phone.api.state.cards = [mia, ...cards];

    await store.getState().refresh();

    expect(store.getState().cards.slice(0, 2)).toEqual([cards[0], mia]);
  });

  test('an undo is sent only after its skip is stored', async () => {
    const releaseSkip = phone.api.deferNext('POST /skips');
    store.getState().skipCard(cards[0]);
    store.getState().undoLastSkip();
    await advanceTime();
    expect(phone.api.listRequests('DELETE /skips/:id')).toEqual([]);

    releaseSkip();
    await advanceTime();

    expect(phone.api.state.decidedIds).toEqual([]);
  });

  test('the card of a member who has left does not come back', async () => {
    phone.api.refuseNext('POST /cheers', NOT_FOUND);

    await store.getState().cheerCard(cards[0]);

    expect(store.getState().cards[0]).toEqual(cards[1]);
  });

  test('the skip of a member who is then hidden cannot be undone', async () => {
    await store.getState().skipCard(cards[0]);

    phone.emitter.push(MEMBER_HIDDEN, { memberId: cards[0].id });

    expect(store.getState().lastSkipped).toBeNull();
  });
});

describe('DeckScreen', () => {
  test('the Mums chip narrows the stack and the suggestions', async () => {
    const phone = createPhone({ me: { isMum: true } });
    await renderApp(phone);

    await pressControl('Mums', 'checkbox');
    await pressControl('Suggestions', 'tab');

    for (const route of ['GET /discover', 'GET /suggestions']) {
      expect(phone.api.listRequests(route).at(-1).query.mumsOnly).toBe(true);
    }
  });

  test('suggestions ask for interests when she has none', async () => {
    await renderApp(createPhone({ cards: [], me: { interests: [] } }));

    await pressControl('Suggestions', 'tab');

    expect(screen.getByLabelText('Add interests')).toBeOnTheScreen();
  });

  test('the sheet saves the radius and the age range on Apply', async () => {
    const phone = createPhone({ me: { perks: { canChooseRadius: true } } });
    await renderApp(phone);
    await pressControl('Search area');
    await pressControl('Increase radius');
    fireEvent(screen.getByLabelText('Age range'), 'valueChange', true);
    await pressControl('Increase youngest');

    await pressControl('Apply');

    expect(listBodies(phone, 'PATCH /me')).toEqual([
      { travelCityId: null, radiusKm: 30, minAge: 23, maxAge: 36 },
    ]);
  });

  test.each([
    ['Vienna', { travelCityId: VIENNA.id }],
    ['Widen to 60 km', { radiusKm: 60 }],
    ['Clear filters to see more', { minAge: null, maxAge: null }],
  ])('an empty stack offers "%s"', async (label, expectedChanges) => {
    const phone = createPhone({
      cards: [],
      me: { perks: { canChooseRadius: true } },
    });
    phone.api.state.alternatives = {
      cities: [{ city: VIENNA, distanceKm: 57, memberCount: 4 }],
      widerRadiusKm: 60,
      hasMembersWithoutFilters: true,
    };
    await renderInSession(phone, <Deck />);

    await pressControl(label);

    expect(listBodies(phone, 'PATCH /me')).toEqual([expectedChanges]);
  });
});

describe('MemberDetailScreen', () => {
  test.each([
    [{ relationship: 'cheer_received' }, 'Cheered you'],
    [{ relationship: 'cheer_sent' }, /^Cheer sent/],
    [
      { relationship: 'friend', canMessage: true, conversationId: buildId() },
      'Message',
    ],
  ])('%j shows %s', async (fields, expectedText) => {
    await renderApp(createPhone({ cards: [{ ...mia, ...fields }] }), {
      screen: 'MemberDetail',
      params: { memberId: mia.id },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('skipping a member who cheered her dismisses that cheer', async () => {
    const receivedCheerId = buildId();
    const phone = createPhone({ cards: [{ ...mia, receivedCheerId }] });
    await renderApp(phone, {
      screen: 'MemberDetail',
      params: { memberId: mia.id },
    });

    await pressControl('Skip Mia');

    const [request] = phone.api.listRequests('POST /cheers/:id/dismiss');
    expect(request.params.id).toBe(receivedCheerId);
  });

  test('a member who has left is removed from the deck', async () => {
    const phone = createPhone();
    await renderApp(phone);
    phone.api.state.cards = [clara];

    await pressControl('Open Mia’s profile');
    await pressControl('Back');

    expect(queryTopCard(clara)).toBeOnTheScreen();
  });
});
