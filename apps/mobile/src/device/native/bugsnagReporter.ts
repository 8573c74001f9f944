import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from '../crashes';

export function bugsnagReporter(apiKey: string | undefined): CrashReporter {
  let userId: string | undefined;

  // Bugsnag adds a device id, and uses it as the user id when there is none.
  function keepOnlyUserId(event: Event): void {
    event.setUser(userId, undefined, undefined);
    delete event.device.id;
    event.breadcrumbs = [];
    event.request = {};
  }

  return {
    start() {
      if (!apiKey || Bugsnag.isStarted()) return;
      Bugsnag.start({
        apiKey,
        autoTrackSessions: false,
        enabledBreadcrumbTypes: [],
        maxBreadcrumbs: 0,
        onError: keepOnlyUserId,
      });
    },
    setUserId(id) {
      userId = id ?? undefined;
    },
    report(error) {
      if (!Bugsnag.isStarted()) return;
      Bugsnag.notify(error instanceof Error ? error : new Error('A non-error value was thrown.'));
    },
  };
}
