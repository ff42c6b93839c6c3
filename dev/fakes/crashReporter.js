import {injectFaults} from './faults';

const MAX_EVENT_COUNT = 50;

/** `crashLog` has synchronous `readEvents()` and `writeEvents(events)`. */
export function createFakeCrashReporter(device, crashLog) {
  return {
    ...injectFaults(device, 'crashReporter', {
      async recordEvent(event) {
        const events = [
          ...crashLog.readEvents(),
          JSON.parse(JSON.stringify(event)),
        ];
        crashLog.writeEvents(events.slice(-MAX_EVENT_COUNT));
      },
      readEvents: async () => crashLog.readEvents(),
      async clearEvents() {
        crashLog.writeEvents([]);
      },
    }),
    subscribeToErrors: listener =>
      device.addListener('uncaughtError', listener),
  };
}
