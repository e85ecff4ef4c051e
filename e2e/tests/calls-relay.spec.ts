import { spawn, type ChildProcess } from 'node:child_process';
import which from 'which';

import { connectCall, getReceivedKinds, getStatistics, test } from '../support/calls';
import { WEB_PORT } from '../support/environment';
import { expect } from '../support/fixtures';

const TURN_PORT = WEB_PORT + 9;
const TURN_SECRET = 'end-to-end-test-secret';
const isCoturnInstalled = which.sync('turnserver', { nothrow: true }) !== null;

let turnServer: ChildProcess | undefined;

test.use({ serverSettings: { TURN_URLS: JSON.stringify([`turn:127.0.0.1:${TURN_PORT}`]), TURN_SECRET } });
test.skip(!isCoturnInstalled, 'coturn is not installed');

test.beforeAll(() => {
  const options = [
    ...['-n', '--no-cli', '--no-tls', '--no-dtls', '--log-file=stdout', '--pidfile=', '--realm=porchlight'],
    ...['--listening-ip=127.0.0.1', '--relay-ip=127.0.0.1', `--listening-port=${TURN_PORT}`, '--allow-loopback-peers'],
    ...['--use-auth-secret', `--static-auth-secret=${TURN_SECRET}`],
  ];
  turnServer = spawn('turnserver', options, { stdio: 'ignore' });
});

test.afterAll(() => {
  turnServer?.kill();
});

test('with a TURN server, media flows and each member receives only relay addresses', async ({ pair }) => {
  await connectCall(pair.callerPage, pair.calleePage, 'Audio call');

  for (const page of [pair.callerPage, pair.calleePage]) {
    await expect.poll(() => getReceivedKinds(page)).toEqual(['audio']);
    const candidates = await getStatistics(page, 'remote-candidate');
    expect(new Set(candidates.map(({ candidateType }) => candidateType))).toEqual(new Set(['relay']));
  }
});
