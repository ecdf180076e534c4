import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from './smtp-mailer.ts';

const mail = { to: 'lea@example.com', subject: '012345 est ton code', text: 'Pour créer ton compte : 012345' };
const from = 'Cahier de maths <cahier@example.com>';
let smtp: SMTPServer;
afterEach(() => new Promise((resolve) => smtp.close(resolve)));

async function startSmtp(options = {}) {
  const received = [];
  smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), message: await text(stream) });
      done();
    },
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return { received, host: `127.0.0.1:${smtp.server.address().port}` };
}

test('a mail reaches the SMTP server with its accents', async () => {
  const { host, received } = await startSmtp();
  await createSmtpMailer({ url: `smtp://${host}`, from }).send(mail);
  expect(received).toEqual([
    { to: [mail.to], message: expect.stringContaining('Pour cr=C3=A9er ton compte : 012345') },
  ]);
  expect(received[0].message).toContain(`From: ${from}`);
});

test('a line break in a subject adds no header', async () => {
  const { host, received } = await startSmtp();
  await createSmtpMailer({ url: `smtp://${host}`, from }).send({ ...mail, subject: 'Code\r\nBcc: hugo@example.com' });
  expect(received).toEqual([{ to: [mail.to], message: expect.not.stringMatching(/^Bcc/m) }]);
});

test('the password is not sent to a server that offers no TLS', async () => {
  const onAuth = jest.fn((_auth, _session, done) => done(null, { user: 'cahier' }));
  const { host } = await startSmtp({ onAuth, allowInsecureAuth: true });
  await expect(createSmtpMailer({ url: `smtp://cahier:secret@${host}`, from }).send(mail)).rejects.toThrow(/TLS/);
  expect(onAuth).not.toHaveBeenCalled();
});

test('a refused recipient is an error', async () => {
  const { host } = await startSmtp({ onRcptTo: (_address, _session, done) => done(new Error('No such mailbox')) });
  await expect(createSmtpMailer({ url: `smtp://${host}`, from }).send(mail)).rejects.toThrow('No such mailbox');
});

test.each(['onConnect', 'onMailFrom'])('a server that falls silent at %s is given up on', async (step) => {
  const { host } = await startSmtp({ [step]: () => {} });
  const mailer = createSmtpMailer({ url: `smtp://${host}`, from, silenceMs: 300 });
  await expect(mailer.send(mail)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
