import { createMe, createOwnProfile } from '../test-utils/factories';
import { createDraft, getCompletenessErrors, getLimitErrors, type ProfileDraft } from './profileDraft';

const { limits } = createMe();

function getErrors(changes: Partial<ProfileDraft>): object {
  const draft = { ...createDraft(createOwnProfile()), ...changes };
  return { ...getCompletenessErrors(draft, limits), ...getLimitErrors(draft, limits, '2027-01-09') };
}

test.each(['Jo', '李明', 'Мария', 'José-María O’Neil', 'x'.repeat(30)])('the name "%s" is valid', (displayName) => {
  expect(getErrors({ displayName })).toEqual({});
});

test.each(['', ' J ', '!!', '🤠🤠', 'x'.repeat(31)])('the name "%s" is invalid', (displayName) => {
  expect(getErrors({ displayName })).toHaveProperty('displayName');
});

test('the bio limit counts an emoji as one character', () => {
  expect(getErrors({ bio: '🤠'.repeat(500) })).toEqual({});
  expect(getErrors({ bio: '🤠'.repeat(501) })).toHaveProperty('bio');
});

test('a member may join from their 18th birthday', () => {
  expect(getErrors({ birthDate: '2009-01-09' })).toEqual({});
  expect(getErrors({ birthDate: '2009-01-10' })).toHaveProperty('birthDate');
});

test('a photo without a key makes the draft incomplete', () => {
  expect(getErrors({ photos: [{ id: 'new', key: null, source: null }] })).toHaveProperty('photos');
});
