import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { uploadPhoto } from '../../../services/photosApi';
import { memoizePerSession } from '../../../store/defineStore';
import { useSession } from '../../../store/sessionContext';
import { createOutbox } from '../outbox/createOutbox';
import { receiveMessage } from './liveUpdates';

export const getOutbox = memoizePerSession(session =>
  createOutbox({
    storage: session.storage,
    socket: session.socket,
    clock: session.services.clock,
    createUuid: session.services.createUuid,
    uploadPhoto: (photo, options) => uploadPhoto(session, photo, options),
    deletePhoto: session.services.photoFiles.deletePhoto,
    onAck: message => receiveMessage(session, message),
    onError: session.reportError,
  }),
);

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
