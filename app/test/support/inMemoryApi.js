import { UNAUTHORIZED } from '@amikina/rules/refusals';
import { AxiosError } from 'axios';
import { Refusal } from './Refusal';
import { ROUTES } from './routes';

/** Copies `value` as the network would, so the app and the API share no object. */
export const copyAsJson = value =>
  value === undefined ? undefined : JSON.parse(JSON.stringify(value));

const countParams = route => route.split(':').length;

const ROUTE_PATTERNS = Object.keys(ROUTES)
  .sort((first, second) => countParams(first) - countParams(second))
  .map(route => [
    route,
    new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
  ]);

const parseRequest = config => {
  const requestLine = `${config.method.toUpperCase()} ${config.url}`;
  const [route, pattern] =
    ROUTE_PATTERNS.find(([, candidate]) => candidate.test(requestLine)) ?? [];
  if (!route) {
    throw new Error(`The in-memory API has no route for ${requestLine}.`);
  }
  return {
    route,
    params: { ...pattern.exec(requestLine).groups },
    query: copyAsJson(config.params) ?? {},
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    accessToken: config.headers.Authorization?.replace('Bearer ', ''),
  };
};

/**
 * An axios adapter with the server's routes. It stores and returns `state` and
 * repeats none of the server's rules: a test tells it which refusal to give.
 */
export const createInMemoryApi = ({ state, push, isOnline }) => {
  const requests = [];
  const overrides = [];

  const takeHandler = route => {
    const index = overrides.findIndex(override => override.route === route);
    return index === -1 ? ROUTES[route] : overrides.splice(index, 1)[0].handler;
  };

  const handleRequest = async request => {
    try {
      if (request.accessToken && request.accessToken !== state.accessToken) {
        throw new Refusal(UNAUTHORIZED);
      }
      const reply = await takeHandler(request.route)({
        ...request,
        state,
        push,
      });
      return { status: 200, data: copyAsJson(reply) };
    } catch (error) {
      if (error instanceof Refusal) {
        return { status: error.status, data: { error: error.details } };
      }
      throw error;
    }
  };

  const adapter = async config => {
    if (!isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request = parseRequest(config);
    requests.push(request);
    const response = { ...(await handleRequest(request)), headers: {}, config };
    if (response.status === 0) {
      throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
    }
    if (response.status >= 400) {
      throw new AxiosError(
        'Request failed',
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };

  /** Answers the next request for `route` with `handler` instead of the usual one. */
  const handleNext = (route, handler) => {
    overrides.push({ route, handler });
  };

  return {
    state,
    adapter,
    handleNext,

    listRequests: route => requests.filter(request => request.route === route),

    /** `refusal` is `{ status, code, message, fields }`. Status 0 is a timeout. */
    refuseNext: (route, refusal) =>
      handleNext(route, () => {
        throw new Refusal(refusal);
      }),

    /** Computes the next response at once, and delivers it when the returned function is called. */
    deferNext: route => {
      let release;
      const released = new Promise(resolve => {
        release = resolve;
      });
      handleNext(route, async request => {
        const reply = copyAsJson(await ROUTES[route](request));
        await released;
        return reply;
      });
      return release;
    },

    expireAccessToken: () => {
      state.accessToken = null;
    },
  };
};
