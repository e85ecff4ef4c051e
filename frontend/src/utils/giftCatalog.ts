import bouquet from '../../assets/gifts/bouquet.webp';
import champagne from '../../assets/gifts/champagne.webp';
import chocolate from '../../assets/gifts/chocolate.webp';
import coffee from '../../assets/gifts/coffee.webp';
import heartBox from '../../assets/gifts/heart-box.webp';
import honey from '../../assets/gifts/honey.webp';
import loveLetter from '../../assets/gifts/love-letter.webp';
import pie from '../../assets/gifts/pie.webp';
import ring from '../../assets/gifts/ring.webp';
import rose from '../../assets/gifts/rose.webp';
import sunflower from '../../assets/gifts/sunflower.webp';
import teddyBear from '../../assets/gifts/teddy-bear.webp';
import type { GiftCode } from '../api/generated/schema';

export interface GiftDescription {
  name: string;
  tagline: string;
  art: typeof rose;
}

export const GIFTS: Record<GiftCode, GiftDescription> = {
  rose: { name: 'Red rose', tagline: 'A classic for a reason', art: rose },
  honey: { name: 'Jar of honey', tagline: 'Something sweet', art: honey },
  coffee: { name: 'Coffee', tagline: 'The first cup’s on you', art: coffee },
  sunflower: { name: 'Sunflower', tagline: 'To brighten the day', art: sunflower },
  chocolate: { name: 'Chocolate', tagline: 'No need to share', art: chocolate },
  'teddy-bear': { name: 'Teddy bear', tagline: 'A hug from afar', art: teddyBear },
  pie: { name: 'Homemade pie', tagline: 'Still warm', art: pie },
  bouquet: { name: 'Bouquet', tagline: 'When one won’t do', art: bouquet },
  'love-letter': { name: 'Love letter', tagline: 'The old-fashioned way', art: loveLetter },
  'heart-box': { name: 'Heart box', tagline: 'Tied with a bow', art: heartBox },
  champagne: { name: 'Champagne', tagline: 'Here’s to you two', art: champagne },
  ring: { name: 'Ring', tagline: 'No pressure', art: ring },
};

/** Returns undefined for a code that a newer version of the app has added. */
export function findGift(code: string): GiftDescription | undefined {
  return Object.entries(GIFTS).find(([giftCode]) => giftCode === code)?.[1];
}
