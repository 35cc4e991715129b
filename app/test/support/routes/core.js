import { PROFILE_REQUIRED } from '@amikina/rules/refusals';
import {
  buildCity,
  buildId,
  buildMe,
  buildPhoto,
  MY_ID,
  VIENNA,
} from '../builders';
import { Refusal } from '../Refusal';

const toPage = items => ({ items, nextCursor: null });

export const issueTokens = ({ state }) => {
  state.accessToken = `access-${buildId()}`;
  return {
    accessToken: state.accessToken,
    refreshToken: `refresh-${buildId()}`,
    accountId: state.me?.id ?? MY_ID,
  };
};

const saveProfile = ({ state, body }) => {
  const { photoIds, confirmsWoman, acceptsRules, ...fields } = body;
  const findCity = id => state.cities.find(city => city.id === id) ?? null;
  state.me = buildMe({
    ...(state.me ?? { status: 'pending_verification' }),
    ...fields,
    ...(photoIds && { photos: photoIds.map(id => buildPhoto({ id })) }),
    ...('cityId' in fields && { city: findCity(fields.cityId) }),
    ...('travelCityId' in fields && {
      travelCity: findCity(fields.travelCityId),
    }),
  });
  return state.me;
};

export const coreRoutes = {
  createState: () => ({
    accessToken: null,
    me: null,
    cities: [buildCity(), VIENNA],
    blocks: [],
    reports: [],
    meta: {
      signInMethods: ['email', 'phone'],
      smsCountries: [
        { code: 'DE', name: 'Germany', callingCode: '49' },
        { code: 'IT', name: 'Italy', callingCode: '39' },
      ],
      operatorEmail: 'team@amikina.test',
      privacyPolicyUrl: 'https://amikina.test/privacy',
      termsUrl: 'https://amikina.test/terms',
      rulesVersion: 1,
    },
  }),

  routes: {
    'GET /health': () => ({ status: 'ok' }),
    'GET /meta': ({ state }) => state.meta,
    'POST /auth/request': () => ({ resendAfterSeconds: 30 }),
    'POST /auth/verify': issueTokens,
    'POST /auth/refresh': issueTokens,
    'POST /auth/sign-out': () => undefined,
    'GET /cities': ({ state, query }) =>
      toPage(
        state.cities.filter(city =>
          city.name.toLowerCase().startsWith(query.q ?? ''),
        ),
      ),
    'POST /photos': () => buildPhoto(),
    'GET /me': ({ state }) => {
      if (!state.me) {
        throw new Refusal(PROFILE_REQUIRED);
      }
      return state.me;
    },
    'POST /me': saveProfile,
    'PATCH /me': saveProfile,
    'POST /me/export-link': () => ({ url: 'https://amikina.test/export' }),
    'POST /me/deletion': () => undefined,
    'POST /support-requests': () => ({ id: buildId() }),
    'GET /blocks': ({ state }) => toPage(state.blocks),
    'POST /blocks': () => undefined,
    'DELETE /blocks/:id': ({ state, params }) => {
      state.blocks = state.blocks.filter(block => block.id !== params.id);
    },
    'GET /reports': ({ state }) => toPage(state.reports),
    'POST /reports': () => ({ id: buildId() }),
  },
};
