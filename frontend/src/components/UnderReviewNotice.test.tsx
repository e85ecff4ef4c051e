import { render, screen } from '@testing-library/react-native';

import { createOwnProfile } from '../test-utils/factories';
import { press } from '../test-utils/press';
import { advanceTime, setUpTestApp, signIn } from '../test-utils/testApp';
import { UnderReviewNotice } from './UnderReviewNotice';

setUpTestApp();

test('renders nothing when nothing is hidden', async () => {
  await signIn();

  render(<UnderReviewNotice />);

  expect(screen.toJSON()).toBeNull();
});

test.each([
  [{ isUnderReview: true }, /Your profile is hidden/],
  [{ photoKeys: ['first', 'second'], hiddenPhotoKeys: ['second'] }, /can’t see 1 photo/],
])('explains %j', async (fields, expectedText) => {
  await signIn({ profile: createOwnProfile(fields) });

  render(<UnderReviewNotice />);
  await advanceTime();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('prompts to replace the only photo', async () => {
  await signIn({ profile: createOwnProfile({ photoKeys: ['only'], hiddenPhotoKeys: ['only'] }) });
  const handleReplacePhoto = jest.fn();
  render(<UnderReviewNotice onReplacePhoto={handleReplacePhoto} />);

  await press('Add a photo');

  expect(handleReplacePhoto).toHaveBeenCalledTimes(1);
});
