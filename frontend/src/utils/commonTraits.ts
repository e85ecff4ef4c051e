import type { CommonTraits, Hobby, Leaning, Religion } from '../api/generated/schema';
import { HOBBY_LABELS, RELIGION_LABELS } from './profileLabels';
import { formatList } from './text';

/** The values whose label does not read well after "Both". */
const RELIGION_PHRASES: Partial<Record<Religion, string>> = {
  latter_day_saint: 'Both Latter-day Saints.',
  other_christian: 'Both Christian.',
  spiritual: 'Both spiritual.',
  not_religious: 'Neither religious.',
};

function describeLeaning(leaning: Leaning): string {
  return `Both ${leaning === 'republican' ? 'Republican' : leaning}.`;
}

function describeHobby(hobby: Hobby): string {
  return hobby === 'bible_study' ? HOBBY_LABELS[hobby] : HOBBY_LABELS[hobby].toLowerCase();
}

/** Returns lines such as "Both conservative. Both Catholic." and "You both like hiking and cooking.", or none. */
export function describeCommonTraits({ leaning, religion, hobbies }: CommonTraits): string[] {
  const beliefs = [
    leaning && describeLeaning(leaning),
    religion && (RELIGION_PHRASES[religion] ?? `Both ${RELIGION_LABELS[religion]}.`),
  ];
  const hobbyLine = hobbies.length > 0 ? `You both like ${formatList(hobbies.map(describeHobby))}.` : '';
  return [beliefs.filter(Boolean).join(' '), hobbyLine].filter(Boolean);
}
