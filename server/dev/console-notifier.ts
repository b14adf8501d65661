import { createSocketNotifier, type Notifier } from '../src/modules/live/notifier.js';

/** Prints each notification, and passes it on so that the preview shows it too. */
export function createConsoleNotifier(): Notifier {
  const socketNotifier = createSocketNotifier();
  return {
    register: (io) => socketNotifier.register(io),
    send(userId, payload) {
      console.info(`Notification for user ${userId}: ${payload.title}. ${payload.body}`);
      socketNotifier.send(userId, payload);
    },
  };
}
