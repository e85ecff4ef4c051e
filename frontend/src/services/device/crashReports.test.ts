import * as Sentry from '@sentry/react-native';

import { removePersonalData, startCrashReports } from './crashReports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const STACKTRACE = { frames: [{ function: 'renderMessage', lineno: 12 }] };
const EVENT: Sentry.ErrorEvent = {
  type: undefined,
  message: 'private',
  user: { id: 'private' },
  request: { url: 'private' },
  extra: { draft: 'private' },
  breadcrumbs: [{ message: 'private' }],
  contexts: { device: { name: 'private', model: 'iPhone15,2' } },
  exception: { values: [{ type: 'TypeError', value: 'private', stacktrace: STACKTRACE }] },
};

test('an event loses every field that can hold personal data', () => {
  expect(JSON.stringify(removePersonalData(EVENT))).not.toContain('private');
});

test('an event keeps the error type and the stack', () => {
  expect(removePersonalData(EVENT).exception?.values).toEqual([{ type: 'TypeError', stacktrace: STACKTRACE }]);
});

test('Sentry starts with the filter and without breadcrumbs', () => {
  startCrashReports('https://key@sentry.example/1');

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ enabled: true, beforeSend: removePersonalData, maxBreadcrumbs: 0 }),
  );
});

test('a failure to start does not stop the app', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.mocked(Sentry.init).mockImplementationOnce(() => {
    throw new Error('native module is missing');
  });

  expect(() => startCrashReports('https://key@sentry.example/1')).not.toThrow();
});
