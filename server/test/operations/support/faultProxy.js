import { once } from 'node:events';
import net from 'node:net';

const POSTGRESQL_PORT = 5432;

/** Starts a loopback TCP proxy to `targetUrl`. Its `url` differs only in host and port. */
export const startFaultProxy = async targetUrl => {
  const target = new URL(targetUrl);
  const links = new Set();
  let mode = 'forward';
  let shouldDropReply = () => false;

  const destroyLink = link => {
    link.client.destroy();
    link.upstream?.destroy();
    links.delete(link);
  };

  const forwardLink = link => {
    const { client } = link;
    const upstream = net.connect({
      host: target.hostname,
      port: target.port || POSTGRESQL_PORT,
      noDelay: true,
    });
    link.upstream = upstream;
    let dropsReply = false;
    const listenUnlessStalled = (socket, event, listener) =>
      socket.on(event, chunk => link.isStalled || listener(chunk));

    listenUnlessStalled(client, 'data', chunk => {
      dropsReply ||= shouldDropReply(chunk);
      upstream.write(chunk);
    });
    listenUnlessStalled(upstream, 'data', chunk =>
      dropsReply ? destroyLink(link) : client.write(chunk),
    );
    listenUnlessStalled(client, 'close', () => destroyLink(link));
    listenUnlessStalled(upstream, 'close', () => client.end());
    upstream.on('error', () => {});
  };

  const listener = net.createServer({ noDelay: true }, client => {
    const link = { client, isStalled: mode === 'stall' };
    links.add(link);
    client.on('error', () => {});
    if (mode === 'forward') {
      forwardLink(link);
    } else if (mode === 'cut') {
      destroyLink(link);
    }
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${listener.address().port}`;

  return {
    url: url.href,
    waitForConnection: () => once(listener, 'connection'),

    /** Closes open and new connections. */
    cutConnections() {
      mode = 'cut';
      links.forEach(destroyLink);
    },

    /** Discards all traffic without closing. Stalled connections never resume. */
    stallConnections() {
      mode = 'stall';
      for (const link of links) {
        link.isStalled = true;
      }
    },

    /** Delivers each client chunk that matches `predicate`, and closes in place of the reply. */
    dropReplies(predicate) {
      shouldDropReply = predicate;
    },

    restoreService() {
      mode = 'forward';
      shouldDropReply = () => false;
    },

    async close() {
      links.forEach(destroyLink);
      await once(listener.close(), 'close');
    },
  };
};
