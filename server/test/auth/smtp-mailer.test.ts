import { once } from 'node:events';
import net from 'node:net';
import { createInterface } from 'node:readline';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/mailer.js';
import { listenOnLoopback } from '../support/loopback.js';

/** Accepts every SMTP command and records the dialogue. */
async function startSmtpServer() {
  const receivedLines: string[] = [];
  const smtpServer = net.createServer((socket) => {
    socket.write('220 ready\r\n');
    createInterface({ input: socket }).on('line', (line) => {
      receivedLines.push(line);
      if (line === 'DATA') socket.write('354 continue\r\n');
      else if (/^(EHLO |MAIL FROM|RCPT TO|\.$)/.test(line)) socket.write('250 ok\r\n');
    });
  });
  const port = await listenOnLoopback(smtpServer);
  onTestFinished(async () => void (await once(smtpServer.close(), 'close')));
  return { url: `smtp://127.0.0.1:${port}`, receivedLines };
}

it('delivers a mail to the SMTP server from the configured sender', async () => {
  const { url, receivedLines } = await startSmtpServer();
  const mailer = createSmtpMailer({ url, from: 'Milecall <noreply@example.com>' });
  await mailer.send({ to: 'runner@example.com', subject: 'Code', text: 'Your code is 12345678' });
  expect(receivedLines).toEqual(
    expect.arrayContaining([
      'MAIL FROM:<noreply@example.com>',
      'RCPT TO:<runner@example.com>',
      'Your code is 12345678',
    ]),
  );
});
