import { EventEmitter } from 'node:events';
import { SUSPENDED, UNAUTHORIZED } from '@amikina/rules/refusals';
import { copyAsJson } from './inMemoryApi';
import { SOCKET_HANDLERS } from './routes';

export const ACK_DELAY_MS = 200;

/** The part of socket.io-client's Socket that the app uses. */
class InProcessSocket {
  connected = false;
  active = false;
  events = new EventEmitter();

  constructor(auth, server) {
    this.auth = auth;
    this.server = server;
    this.events.setMaxListeners(0);
  }

  on(event, listener) {
    this.events.on(event, listener);
  }

  off(event, listener) {
    this.events.off(event, listener);
  }

  emit(event, payload) {
    this.server.receive(event, copyAsJson(payload));
  }

  connect() {
    this.active = true;
    Promise.resolve().then(() => this.auth(auth => this.handshake(auth)));
  }

  disconnect() {
    this.close('io client disconnect');
  }

  handshake({ token }) {
    if (!this.active || this.connected || !this.server.isOnline()) {
      return;
    }
    const refusal = this.server.authenticate(token);
    this.active = !refusal;
    this.connected = !refusal;
    if (refusal) {
      this.events.emit('connect_error', { data: { code: refusal.code } });
    } else {
      this.events.emit('connect');
    }
  }

  close(reason) {
    // Socket.IO reconnects by itself only after a transport failure.
    this.active &&= reason === 'transport close';
    if (this.connected) {
      this.connected = false;
      this.events.emit('disconnect', reason);
    }
  }
}

/** Stands in for the Socket.IO server. Its handlers run after `ACK_DELAY_MS`. */
export const createEmitter = ({ state, isOnline }) => {
  const sockets = [];
  const sent = [];
  const presentedTokens = [];

  const push = (event, payload) =>
    sockets
      .filter(socket => socket.connected)
      .forEach(socket => socket.events.emit(event, copyAsJson(payload)));

  const server = {
    isOnline,
    authenticate: token => {
      presentedTokens.push(token);
      if (token !== state.accessToken) {
        return UNAUTHORIZED;
      }
      return state.me?.status === 'suspended' ? SUSPENDED : null;
    },
    receive: (event, payload) => {
      sent.push({ event, payload });
      setTimeout(
        () => SOCKET_HANDLERS[event]?.({ state, payload, push }),
        ACK_DELAY_MS,
      );
    },
  };

  return {
    push,
    sent,
    presentedTokens,

    createSocket: (_url, { auth }) => {
      const socket = new InProcessSocket(auth, server);
      sockets.push(socket);
      return socket;
    },

    closeConnections: (reason = 'io server disconnect') =>
      sockets.forEach(socket => socket.close(reason)),

    resumeConnections: () =>
      sockets
        .filter(socket => socket.active)
        .forEach(socket => socket.connect()),
  };
};
