import { shallow } from 'zustand/shallow';
import { memoizePerSession } from '../../../store/defineStore';

/** The links of the notifications that this session has shown, by id. */
const getShownLinks = memoizePerSession(() => new Map());

const isLinkOnScreen = (session, link) => {
  const route = session.getCurrentRoute();
  return (
    session.isForeground() &&
    route?.name === link.screen &&
    shallow(route.params ?? {}, link.params ?? {})
  );
};

const shouldShowMessage = (session, { recipientId, link }) =>
  recipientId === session.accountId &&
  !(link.screen === 'Conversation' && isLinkOnScreen(session, link));

/** Shows each push message as a notification. Returns the stop function. */
export const startPushDisplay = session => {
  const { pushGateway, notifier } = session.services;
  return pushGateway.onMessage(message => {
    if (shouldShowMessage(session, message)) {
      const { id, title, body, link } = message;
      getShownLinks(session).set(id, link);
      notifier
        .showNotification({ id, title, body, link })
        .catch(session.reportError);
    }
  });
};

/** Removes the notifications that link to the current screen. */
export const dismissSeenNotifications = session => {
  const shownLinks = getShownLinks(session);
  for (const [id, link] of shownLinks) {
    if (isLinkOnScreen(session, link)) {
      shownLinks.delete(id);
      session.services.notifier
        .cancelNotification(id)
        .catch(session.reportError);
    }
  }
};
