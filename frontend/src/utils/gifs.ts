import amen from '../../assets/gifs/amen.gif';
import awShucks from '../../assets/gifs/aw-shucks.gif';
import cheers from '../../assets/gifs/cheers.gif';
import coffee from '../../assets/gifs/coffee.gif';
import congrats from '../../assets/gifs/congrats.gif';
import forYou from '../../assets/gifs/for-you.gif';
import godBless from '../../assets/gifs/god-bless.gif';
import goodMorning from '../../assets/gifs/good-morning.gif';
import goodNight from '../../assets/gifs/good-night.gif';
import ha from '../../assets/gifs/ha.gif';
import heyThere from '../../assets/gifs/hey-there.gif';
import howdy from '../../assets/gifs/howdy.gif';
import loveIt from '../../assets/gifs/love-it.gif';
import manifest from '../../assets/gifs/manifest.json';
import missYou from '../../assets/gifs/miss-you.gif';
import onMyWay from '../../assets/gifs/on-my-way.gif';
import smitten from '../../assets/gifs/smitten.gif';
import thankYou from '../../assets/gifs/thank-you.gif';
import yesMaam from '../../assets/gifs/yes-maam.gif';
import type { ChatArt } from './stickers';

const SOURCES_BY_CODE: Record<string, number> = {
  amen,
  'aw-shucks': awShucks,
  cheers,
  coffee,
  congrats,
  'for-you': forYou,
  'god-bless': godBless,
  'good-morning': goodMorning,
  'good-night': goodNight,
  ha,
  'hey-there': heyThere,
  howdy,
  'love-it': loveIt,
  'miss-you': missYou,
  'on-my-way': onMyWay,
  smitten,
  'thank-you': thankYou,
  'yes-maam': yesMaam,
};

function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}\s]/gu, '');
}

const GIFS = manifest.flatMap(({ code, caption, tags }) => {
  const source = SOURCES_BY_CODE[code];
  const searchWords = normalizeSearchText([caption, ...tags].join(' ')).split(' ');
  return source === undefined ? [] : { code, label: caption, source, searchWords };
});

export function findGif(code: string): ChatArt | undefined {
  return GIFS.find((gif) => gif.code === code);
}

/** Returns the GIFs that have, for each word of `query`, a caption word or tag that starts with it. */
export function searchGifs(query: string): ChatArt[] {
  const terms = normalizeSearchText(query).split(/\s+/);
  return GIFS.filter(({ searchWords }) => terms.every((term) => searchWords.some((word) => word.startsWith(term))));
}
