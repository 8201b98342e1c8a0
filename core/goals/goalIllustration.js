import { foldText } from '../text/index.js';

const DEFAULT_ILLUSTRATION = 'wrapped-gift';

/** Keywords by illustration, specific before general: "ski trip" matches skis, not airplane. */
const KEYWORDS = {
  headphone: ['headphone', 'airpod', 'earbud', 'speaker'],
  joystick: ['console', 'game', 'gaming', 'playstation', 'ps5', 'xbox', 'nintendo'],
  laptop: ['laptop', 'macbook', 'computer', 'pc', 'ipad', 'tablet'],
  'mobile-phone': ['phone', 'iphone', 'smartphone'],
  camera: ['camera', 'lens'],
  watch: ['watch', 'smartwatch'],
  guitar: ['guitar', 'bass', 'ukulele'],
  bicycle: ['bike', 'bicycle', 'ebike'],
  automobile: ['car', 'driving'],
  'running-shoe': ['shoe', 'sneaker', 'trainer', 'boot'],
  coat: ['coat', 'jacket', 'clothes', 'wardrobe'],
  ring: ['ring', 'wedding', 'engagement'],
  'admission-tickets': ['concert', 'festival', 'gig', 'theatre', 'theater'],
  'graduation-cap': ['course', 'tuition', 'college', 'degree'],
  'dog-face': ['dog', 'puppy'],
  'cat-face': ['cat', 'kitten'],
  'hot-beverage': ['coffee', 'espresso'],
  'couch-and-lamp': ['sofa', 'couch', 'furniture', 'armchair'],
  skis: ['ski', 'skiing', 'snowboard'],
  camping: ['camping', 'tent', 'hiking'],
  'beach-with-umbrella': ['beach', 'holiday', 'vacation', 'honeymoon'],
  airplane: ['flight', 'trip', 'travel', 'weekend'],
  'house-with-garden': ['house', 'home', 'apartment', 'deposit', 'rent'],
  'money-bag': ['fund', 'saving', 'emergency', 'debt', 'loan'],
};

/** Chooses the illustration that stands for a goal without a photo, from the words of its `name`. */
export function inferGoalIllustration(name) {
  const words = foldText(name).split(/[^a-z0-9]+/);
  const isInName = (keyword) => words.includes(keyword) || words.includes(`${keyword}s`);
  return Object.keys(KEYWORDS).find((key) => KEYWORDS[key].some(isInName)) ?? DEFAULT_ILLUSTRATION;
}
