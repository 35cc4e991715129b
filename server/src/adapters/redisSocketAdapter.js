import { RedisAdapter } from '@socket.io/redis-adapter';

const RESYNC_EVENT = 'resync';

// Gives remote sockets exactly the payload that local ones get.
const JSON_PARSER = { encode: JSON.stringify, decode: JSON.parse };

// A phone reconnects by itself, is authorized again and fetches what it missed.
const closeTransports = namespace =>
  namespace.sockets.forEach(socket => socket.conn.close());

/**
 * Returns Socket.IO's Redis adapter class, extended for outages. Redis does not
 * replay lost events, so a server that reconnects to it makes the sockets of
 * every server reconnect too.
 */
export const defineRedisSocketAdapter = (publisher, subscriber, keyPrefix) =>
  class extends RedisAdapter {
    constructor(namespace) {
      super(namespace, publisher, subscriber, {
        key: keyPrefix,
        parser: JSON_PARSER,
      });

      const handleReconnect = async () => {
        // The subscriber's reply proves that its subscriptions are restored.
        const pings = await Promise.allSettled([
          publisher.ping(),
          subscriber.ping(),
        ]);
        if (pings.every(ping => ping.status === 'fulfilled')) {
          namespace.serverSideEmit(RESYNC_EVENT);
          closeTransports(namespace);
        }
      };
      publisher.on('ready', handleReconnect);
      subscriber.on('ready', handleReconnect);
      namespace.on(RESYNC_EVENT, () => closeTransports(namespace));
    }

    // The base class reaches even this server's sockets through Redis.
    disconnectSockets(options, shouldClose) {
      super.disconnectSockets(
        { ...options, flags: { local: true } },
        shouldClose,
      );
      super.disconnectSockets(options, shouldClose);
    }
  };
