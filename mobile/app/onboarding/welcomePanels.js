import airplane from '@iconify-icons/fluent-emoji-flat/airplane';
import coin from '@iconify-icons/fluent-emoji-flat/coin';
import hamburger from '@iconify-icons/fluent-emoji-flat/hamburger';
import guitar from '@iconify-icons/fluent-emoji-flat/guitar';
import luggage from '@iconify-icons/fluent-emoji-flat/luggage';
import moneyWithWings from '@iconify-icons/fluent-emoji-flat/money-with-wings';
import motorScooter from '@iconify-icons/fluent-emoji-flat/motor-scooter';
import steamingBowl from '@iconify-icons/fluent-emoji-flat/steaming-bowl';
import takeoutBox from '@iconify-icons/fluent-emoji-flat/takeout-box';

/** `title` is three parts, of which the middle one is highlighted. `pictures` go to PlatformScene. */
export const WELCOME_PANELS = [
  {
    title: ['What has delivery ', 'really', ' cost you?'],
    message: 'Share a few screenshots of your order history. We’ll add it all up.',
    pictures: [
      { source: hamburger, x: 175, y: 190, size: 156 },
      { source: coin, x: 68, y: 222, size: 48, rotation: -8 },
      { source: coin, x: 282, y: 230, size: 42, rotation: 10 },
      { source: moneyWithWings, x: 54, y: 76, size: 48, rotation: -15 },
      { source: moneyWithWings, x: 292, y: 52, size: 72, rotation: 8 },
    ],
  },
  {
    title: ['See where ', 'all', ' that money went'],
    message: 'The fees, the tips, the 2 am noodles, and what it could have bought instead.',
    pictures: [
      { source: motorScooter, x: 175, y: 184, size: 172 },
      { source: takeoutBox, x: 212, y: 144, size: 62, rotation: 6 },
      { source: steamingBowl, x: 56, y: 84, size: 70, rotation: -14 },
      { source: moneyWithWings, x: 296, y: 62, size: 60, rotation: 12 },
      { source: coin, x: 292, y: 230, size: 36, rotation: 10 },
    ],
  },
  {
    title: ['Then ', 'keep', ' it for something better'],
    message: 'One tap a day turns skipped orders into the thing you actually want.',
    pictures: [
      { source: luggage, x: 175, y: 180, size: 176 },
      { source: coin, x: 84, y: 232, size: 46, rotation: -8 },
      { source: coin, x: 262, y: 240, size: 44, rotation: 10 },
      { source: coin, x: 294, y: 222, size: 32 },
      { source: guitar, x: 56, y: 92, size: 60, rotation: -14 },
      { source: airplane, x: 290, y: 54, size: 84 },
    ],
  },
];
