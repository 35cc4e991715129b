import { chatRoutes } from './chat';
import { cheersRoutes } from './cheers';
import { coreRoutes } from './core';
import { discoverRoutes } from './discover';
import { eventsRoutes } from './events';
import { meetingsRoutes } from './meetings';
import { mumsRoutes } from './mums';
import { notificationsRoutes } from './notifications';
import { shopRoutes } from './shop';

const ROUTE_MODULES = [
  coreRoutes,
  discoverRoutes,
  cheersRoutes,
  chatRoutes,
  meetingsRoutes,
  notificationsRoutes,
  shopRoutes,
  eventsRoutes,
  mumsRoutes,
];

const mergeModules = select => Object.assign({}, ...ROUTE_MODULES.map(select));

/** Handlers keyed by 'METHOD /path/:param'. */
export const ROUTES = mergeModules(module => module.routes);

export const SOCKET_HANDLERS = mergeModules(module => module.socketHandlers);

export const createApiState = () =>
  mergeModules(module => module.createState?.());
