import bellPepper from '@iconify-icons/fluent-emoji-flat/bell-pepper';
import broccoli from '@iconify-icons/fluent-emoji-flat/broccoli';
import butter from '@iconify-icons/fluent-emoji-flat/butter';
import cheeseWedge from '@iconify-icons/fluent-emoji-flat/cheese-wedge';
import egg from '@iconify-icons/fluent-emoji-flat/egg';
import glassOfMilk from '@iconify-icons/fluent-emoji-flat/glass-of-milk';
import tangerine from '@iconify-icons/fluent-emoji-flat/tangerine';
import tomato from '@iconify-icons/fluent-emoji-flat/tomato';

const SHELF_HEIGHT = 330;

const ITEMS = [
  [glassOfMilk, 'Whole milk'],
  [tangerine, 'Orange juice'],
  [egg, 'Large eggs'],
  [cheeseWedge, 'Cheddar'],
  [butter, 'Butter'],
  [tomato, 'Tomatoes'],
  [broccoli, ''],
  [bellPepper, ''],
];

function drawItem([illustration, label], itemIndex) {
  const left = (itemIndex % 2) * 450;
  const top = 40 + Math.floor(itemIndex / 2) * SHELF_HEIGHT;
  return `<g transform="translate(${left} ${top})">
    <g transform="translate(113 30) scale(7)">${illustration.body}</g>
    <rect y="245" width="450" height="64" fill="#FFFFFF"/>
    <text x="225" y="290" text-anchor="middle" font-family="sans-serif" font-size="36">${label}</text>
  </g>`;
}

const FRIDGE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1400">
  <rect width="900" height="1400" fill="#CFE3EA"/>${ITEMS.map(drawItem).join('')}
</svg>`;

/** A drawn fridge whose labels the backend's OCR reader can read. */
export const FRIDGE_PHOTO_URI = `data:image/svg+xml;base64,${btoa(FRIDGE_SVG)}`;
