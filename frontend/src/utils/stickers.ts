import blowingKiss from '../../assets/stickers/blowing-kiss.webp';
import blushingSmile from '../../assets/stickers/blushing-smile.webp';
import coolSunglasses from '../../assets/stickers/cool-sunglasses.webp';
import cowboySmile from '../../assets/stickers/cowboy-smile.webp';
import cupidHeart from '../../assets/stickers/cupid-heart.webp';
import haloSmile from '../../assets/stickers/halo-smile.webp';
import heartEyes from '../../assets/stickers/heart-eyes.webp';
import heartHands from '../../assets/stickers/heart-hands.webp';
import homeSweetHome from '../../assets/stickers/home-sweet-home.webp';
import horseFace from '../../assets/stickers/horse-face.webp';
import peaceDove from '../../assets/stickers/peace-dove.webp';
import pickupTruck from '../../assets/stickers/pickup-truck.webp';
import prayingHands from '../../assets/stickers/praying-hands.webp';
import puppyFace from '../../assets/stickers/puppy-face.webp';
import redHeart from '../../assets/stickers/red-heart.webp';
import shyGiggle from '../../assets/stickers/shy-giggle.webp';
import smilingWithHearts from '../../assets/stickers/smiling-with-hearts.webp';
import starStruck from '../../assets/stickers/star-struck.webp';
import tearsOfJoy from '../../assets/stickers/tears-of-joy.webp';
import thumbsUp from '../../assets/stickers/thumbs-up.webp';
import twoHearts from '../../assets/stickers/two-hearts.webp';
import warmHug from '../../assets/stickers/warm-hug.webp';
import wavingHand from '../../assets/stickers/waving-hand.webp';
import wink from '../../assets/stickers/wink.webp';

export interface ChatArt {
  /** The body of a message that shows it. */
  code: string;
  label: string;
  source: number;
}

export const STICKERS: readonly ChatArt[] = [
  { code: 'waving-hand', label: 'Waving hand', source: wavingHand },
  { code: 'cowboy-smile', label: 'Cowboy smile', source: cowboySmile },
  { code: 'heart-hands', label: 'Heart hands', source: heartHands },
  { code: 'puppy-face', label: 'Puppy face', source: puppyFace },
  { code: 'pickup-truck', label: 'Pickup truck', source: pickupTruck },
  { code: 'two-hearts', label: 'Two hearts', source: twoHearts },
  { code: 'home-sweet-home', label: 'Home sweet home', source: homeSweetHome },
  { code: 'blushing-smile', label: 'Blushing smile', source: blushingSmile },
  { code: 'praying-hands', label: 'Praying hands', source: prayingHands },
  { code: 'peace-dove', label: 'Peace dove', source: peaceDove },
  { code: 'smiling-with-hearts', label: 'Smiling with hearts', source: smilingWithHearts },
  { code: 'thumbs-up', label: 'Thumbs up', source: thumbsUp },
  { code: 'blowing-kiss', label: 'Blowing kiss', source: blowingKiss },
  { code: 'cool-sunglasses', label: 'Cool sunglasses', source: coolSunglasses },
  { code: 'cupid-heart', label: 'Cupid heart', source: cupidHeart },
  { code: 'halo-smile', label: 'Halo smile', source: haloSmile },
  { code: 'heart-eyes', label: 'Heart eyes', source: heartEyes },
  { code: 'horse-face', label: 'Horse face', source: horseFace },
  { code: 'red-heart', label: 'Red heart', source: redHeart },
  { code: 'shy-giggle', label: 'Shy giggle', source: shyGiggle },
  { code: 'star-struck', label: 'Star struck', source: starStruck },
  { code: 'tears-of-joy', label: 'Tears of joy', source: tearsOfJoy },
  { code: 'warm-hug', label: 'Warm hug', source: warmHug },
  { code: 'wink', label: 'Wink', source: wink },
];

export function findSticker(code: string): ChatArt | undefined {
  return STICKERS.find((sticker) => sticker.code === code);
}
