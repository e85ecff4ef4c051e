import * as Sentry from '@sentry/react-native';

/** Keeps only the fields that describe code and hardware. An error's message can quote a member, so it goes too. */
export function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta, contexts } = event;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model },
    },
    exception: {
      values: event.exception?.values?.map((exception) => ({
        type: exception.type,
        stacktrace: exception.stacktrace,
        mechanism: exception.mechanism && { type: exception.mechanism.type, handled: exception.mechanism.handled },
      })),
    },
  };
}

/** Starts Sentry, which sends nothing without `dsn`. The app starts whether or not this succeeds. */
export function startCrashReports(dsn: string | undefined): void {
  try {
    Sentry.init({
      dsn,
      enabled: Boolean(dsn),
      sendDefaultPii: false,
      // Breadcrumbs record URLs, which name members. The native SDKs read this limit too.
      maxBreadcrumbs: 0,
      // A session would report each launch with an installation id.
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      beforeSend: removePersonalData,
    });
  } catch (error) {
    console.warn('Sentry.init failed', error);
  }
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
