import { Server } from 'socket.io';
import { ACCESS_MEMBER, loadViewer } from '../access/viewer.js';
import { createAccessTokenReader } from '../features/sign-in/accessTokens.js';
import { dispatchEvent, toSocketRefusal } from './dispatchEvent.js';
import { createHandshakePacer } from './handshakePacing.js';
import { getMemberRoom, getSessionRoom } from './rooms.js';

// A larger packet closes the connection, so this is far above any valid one.
const MAX_PACKET_BYTES = 256 * 1024;
const CONNECTION_LIMIT = {
  name: 'socketConnections',
  maxCount: 120,
  windowSeconds: 60,
};

export const createSocketServer = (app, { socketAdapter }) => {
  const io = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter: socketAdapter,
    allowRequest: createHandshakePacer(app.server),
  });
  // Socket.IO would keep each connection's HTTP request in memory.
  io.engine.on('connection', connection => {
    connection.request = null;
  });
  const upgradedConnections = new Set();
  app.server.on('upgrade', (_request, connection) => {
    upgradedConnections.add(connection);
    connection.on('close', () => upgradedConnections.delete(connection));
  });
  // Closing the transports, unlike disconnect(), lets clients reconnect by themselves.
  app.addHook('preClose', async () => {
    io.engine.close();
    // A phone that lost its network never answers the closing handshake.
    upgradedConnections.forEach(connection => connection.destroySoon());
    await io.of('/').adapter.close();
  });
  return io;
};

/** Authenticates sockets and routes their events to `handlers` (see dispatchEvent). */
export const acceptConnections = (context, handlers) => {
  const readAccessToken = createAccessTokenReader(context);
  const handlersByEvent = new Map(
    handlers.map(handler => [handler.event, handler]),
  );

  context.io.use(async (socket, next) => {
    try {
      const session = readAccessToken(socket.handshake.auth.token);
      await context.rateLimiter.enforceLimit(
        CONNECTION_LIMIT,
        session.memberId,
      );
      await loadViewer(context, session, ACCESS_MEMBER);
      socket.data = Object.assign(session, { socketId: socket.id });
    } catch (error) {
      const data = toSocketRefusal(context, error);
      return next(Object.assign(new Error(data.message), { data }));
    }
    next();
  });

  context.io.on('connection', socket => {
    const session = socket.data;
    socket.join([
      getMemberRoom(session.memberId),
      getSessionRoom(session.sessionId),
    ]);
    const expiryTimer = setTimeout(
      () => socket.disconnect(true),
      session.expiresAtMs - context.clock.now(),
    );
    socket.on('disconnect', () => clearTimeout(expiryTimer));
    socket.onAny((event, ...args) =>
      dispatchEvent(context, socket, handlersByEvent.get(event), args),
    );
  });
};
