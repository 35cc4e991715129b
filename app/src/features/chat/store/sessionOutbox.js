import { STATE_QUEUED } from '@amikina/rules/chat';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { uploadPhoto } from '../../../services/photosApi';
import { memoizePerSession } from '../../../store/defineStore';
import { useSession } from '../../../store/sessionContext';
import { createOutbox } from '../outbox/createOutbox';
import { receiveMessage } from './liveUpdates';

// The open chat shows the failure under the message itself.
const showFailureToast = (session, { conversationId }) => {
  if (session.getCurrentRoute()?.params?.conversationId !== conversationId) {
    session.showToast('A message wasn’t sent.', {
      action: {
        label: 'View',
        onPress: () => session.navigate('Conversation', { conversationId }),
      },
    });
  }
};

export const getOutbox = memoizePerSession(session =>
  createOutbox({
    storage: session.storage,
    socket: session.socket,
    clock: session.services.clock,
    createUuid: session.services.createUuid,
    uploadPhoto: (photo, options) => uploadPhoto(session, photo, options),
    deletePhoto: session.services.photoFiles.deletePhoto,
    onAck: message => receiveMessage(session, message),
    onFailure: entry => showFailureToast(session, entry),
    onError: session.reportError,
  }),
);

/** Starts sending and keeps `session.sendState` current. Returns the function that stops this. */
export const startOutbox = session => {
  const { store, start } = getOutbox(session);
  const publishSendState = ({ entries }) => {
    const hasQueuedMessages = entries.some(
      ({ state }) => state === STATE_QUEUED,
    );
    if (hasQueuedMessages !== session.sendState.getState().hasQueuedMessages) {
      session.sendState.setState({ hasQueuedMessages });
    }
  };
  publishSendState(store.getState());
  const unsubscribe = store.subscribe(publishSendState);
  const stop = start();
  return () => {
    unsubscribe();
    stop();
  };
};

export const useOutbox = () => getOutbox(useSession());

export const useOutboxEntries = conversationId =>
  useStore(
    useOutbox().store,
    useShallow(state =>
      state.entries.filter(entry => entry.conversationId === conversationId),
    ),
  );

/** A fraction from 0 to 1 while the entry's photo is uploading, otherwise undefined. */
export const useUploadProgress = clientId =>
  useStore(useOutbox().store, state => state.uploadProgress[clientId]);
