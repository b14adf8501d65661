import type { SpectatorMessage } from '../api/types.gen';
import { buildShare } from './fixtures/live';
import { launchIntoQuickRun } from './startRun';
import type { LaunchOptions, TestApp } from './launchApp';
import { waitUntil } from './waitUntil';

/** Resolves once the app has joined the run's room. */
export async function launchIntoSharedRun(options: LaunchOptions = {}): Promise<TestApp> {
  const data = { shares: [buildShare()], ...options.data };
  const app = await launchIntoQuickRun({ ...options, data });
  await app.platform.waitUntilIdle();
  return app;
}

/** Numbers and stores `messages` as the server does, and resolves once the app has confirmed them. */
export async function deliverMessages(
  { server }: TestApp,
  messages: SpectatorMessage[],
): Promise<void> {
  const { data, sockets } = server;
  const firstSeq = data.messages.length + 1;
  const numberedMessages = messages.map((message, index) => ({
    ...message,
    seq: firstSeq + index,
  }));
  const getReceiptCount = () =>
    sockets.getPayloads('receipt').flatMap(({ messageIds }) => messageIds).length;
  const expectedCount = getReceiptCount() + messages.length;
  data.messages.push(...numberedMessages);
  sockets.replayEvents('message', numberedMessages);
  await waitUntil(() => getReceiptCount() === expectedCount);
}
