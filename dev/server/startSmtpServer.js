import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Accepts mail over SMTP on a free loopback port and adds it to `inbox`. */
export async function startSmtpServer(inbox) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        for (const { address } of envelope.rcptTo) {
          inbox.addMessage({ channel: 'email', to: address, subject, text });
        }
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
