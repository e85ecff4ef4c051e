import { screen } from '@testing-library/react-native';

import { createMatch, emitMatch } from '../../test-utils/discoveryServer';
import { mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { setUpTestApp, signIn } from '../../test-utils/testApp';
import { MatchSheet } from './MatchSheet';

setUpTestApp();

test('matches made while offline share one sheet, and closing it marks them seen', async () => {
  const matches = [createMatch(), createMatch()];
  mockRoute('get', '/matches', () => ({ items: [...matches], nextCursor: null }));
  const requests = mockRoute('put', '/matches/{id}/seen', () => undefined);
  await signIn();
  await renderScreen(MatchSheet);
  expect(screen.getByText('You’ll find 1 more new match in Likes.')).toBeOnTheScreen();

  await press('Maybe later');

  expect(requests.map(({ path }) => path.id).sort()).toEqual(matches.map(({ id }) => id).sort());
});

test('Message opens the conversation', async () => {
  await signIn();
  const { onNavigate } = await renderScreen(MatchSheet);
  const match = createMatch();
  await emitMatch(match);

  await press('Message');

  expect(onNavigate).toHaveBeenCalledWith('Conversation', { userId: match.profile.userId });
});

test('a match that arrives twice opens the sheet once', async () => {
  await signIn();
  await renderScreen(MatchSheet);
  const match = createMatch();
  await emitMatch(match);
  await press('Maybe later');

  await emitMatch(match);

  expect(screen.queryByText('Grace likes you too')).toBeNull();
});
