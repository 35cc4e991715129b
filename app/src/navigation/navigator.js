import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

export const TABS_ROUTE = 'Tabs';

const TAB_NAMES = ['Discover', 'Cheers', 'Chats', 'Events', 'Me'];

/**
 * Navigation from outside React, such as a notification tap. A link that
 * arrives before the tabs are mounted is opened as soon as they are.
 */
export const createNavigator = () => {
  const containerRef = createNavigationContainerRef();
  let areTabsMounted = false;
  let pendingLink = null;

  const isCurrentRoute = (screen, params) => {
    const route = containerRef.getCurrentRoute();
    return route.name === screen && shallow(route.params, params);
  };

  const openPendingLink = () => {
    if (!pendingLink || !areTabsMounted || !containerRef.isReady()) {
      return;
    }
    const { screen, params } = pendingLink;
    pendingLink = null;
    if (TAB_NAMES.includes(screen)) {
      containerRef.navigate(TABS_ROUTE, { screen, params }, { pop: true });
    } else if (!isCurrentRoute(screen, params)) {
      // Pushing gives a link with other ids its own screen and state.
      containerRef.dispatch(StackActions.push(screen, params));
    }
  };

  return {
    containerRef,
    openPendingLink,

    navigate: (screen, params) => {
      pendingLink = { screen, params };
      openPendingLink();
    },

    getCurrentRoute: () =>
      containerRef.isReady() ? containerRef.getCurrentRoute() : undefined,

    setTabsMounted: isMounted => {
      areTabsMounted = isMounted;
      openPendingLink();
    },

    clearPendingLink: () => {
      pendingLink = null;
    },
  };
};
