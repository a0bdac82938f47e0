import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. Set `mode` to `down` or `hanging` to break it. */
export async function startMailbox() {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, answer) {
      if (mailbox.mode !== 'hanging') answer(mailbox.mode === 'down' ? new Error('Out of service') : null);
    },
    onData(stream, _session, answer) {
      simpleParser(stream).then((mail) => {
        mailbox.mails.push(mail);
        answer();
      }, answer);
    },
  });
  // A server that a test kills drops its connections.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const mailbox = {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mode: 'up',
    mails: [],
    lastCode: (email) => mailbox.mails.findLast(({ to }) => to.text === email)?.text.match(/\d{8}/)[0],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mailbox;
}
