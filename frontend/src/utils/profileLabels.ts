import type { DistanceBand, Education, Gender, Hobby, Leaning, Religion } from '../api/generated/schema';

export const GENDER_LABELS: Record<Gender, string> = { man: 'Man', woman: 'Woman' };

export const SEEKING_LABELS: Record<Gender, string> = { man: 'Men', woman: 'Women' };

export const LEANING_LABELS: Record<Leaning, string> = {
  republican: 'Republican',
  libertarian: 'Libertarian',
  conservative: 'Conservative',
  independent: 'Independent',
  other: 'Other',
};

export const RELIGION_LABELS: Record<Religion, string> = {
  protestant: 'Protestant',
  catholic: 'Catholic',
  orthodox: 'Orthodox',
  latter_day_saint: 'Latter-day Saint',
  other_christian: 'Other Christian',
  jewish: 'Jewish',
  muslim: 'Muslim',
  hindu: 'Hindu',
  buddhist: 'Buddhist',
  spiritual: 'Spiritual',
  not_religious: 'Not religious',
  other: 'Other',
  undisclosed: 'Prefer not to say',
};

export const EDUCATION_LABELS: Record<Education, string> = {
  high_school: 'High school',
  trade_school: 'Trade school',
  some_college: 'Some college',
  associate: 'Associate degree',
  bachelor: 'Bachelor’s degree',
  master: 'Master’s degree',
  doctorate: 'Doctorate',
  undisclosed: 'Prefer not to say',
};

export const HOBBY_LABELS: Record<Hobby, string> = {
  baking: 'Baking',
  barbecue: 'Barbecue',
  baseball: 'Baseball',
  basketball: 'Basketball',
  bible_study: 'Bible study',
  board_games: 'Board games',
  boating: 'Boating',
  camping: 'Camping',
  cars: 'Cars',
  coffee: 'Coffee',
  cooking: 'Cooking',
  country_music: 'Country music',
  crafts: 'Crafts',
  cycling: 'Cycling',
  dancing: 'Dancing',
  dogs: 'Dogs',
  farming: 'Farming',
  fishing: 'Fishing',
  fitness: 'Fitness',
  football: 'Football',
  gardening: 'Gardening',
  golf: 'Golf',
  hiking: 'Hiking',
  history: 'History',
  horses: 'Horses',
  hunting: 'Hunting',
  live_music: 'Live music',
  motorcycles: 'Motorcycles',
  movies: 'Movies',
  painting: 'Painting',
  photography: 'Photography',
  politics: 'Politics',
  reading: 'Reading',
  running: 'Running',
  shooting: 'Shooting',
  singing: 'Singing',
  skiing: 'Skiing',
  travel: 'Travel',
  volunteering: 'Volunteering',
  woodworking: 'Woodworking',
};

export const DISTANCE_BAND_LABELS: Record<DistanceBand, string> = {
  under_10_km: 'Under 10 km',
  under_50_km: 'Under 50 km',
  under_200_km: 'Under 200 km',
  over_200_km: '200+ km',
};

/** Returns "Hannah, 29". */
export function formatNameAndAge({ displayName, age }: { displayName: string; age: number }): string {
  return `${displayName}, ${age}`;
}
