import { inferGoalIllustration } from '@doughkeep/core/goals';
import admissionTickets from '@iconify-icons/fluent-emoji-flat/admission-tickets';
import airplane from '@iconify-icons/fluent-emoji-flat/airplane';
import automobile from '@iconify-icons/fluent-emoji-flat/automobile';
import beachWithUmbrella from '@iconify-icons/fluent-emoji-flat/beach-with-umbrella';
import bicycle from '@iconify-icons/fluent-emoji-flat/bicycle';
import camera from '@iconify-icons/fluent-emoji-flat/camera';
import camping from '@iconify-icons/fluent-emoji-flat/camping';
import catFace from '@iconify-icons/fluent-emoji-flat/cat-face';
import coat from '@iconify-icons/fluent-emoji-flat/coat';
import couchAndLamp from '@iconify-icons/fluent-emoji-flat/couch-and-lamp';
import dogFace from '@iconify-icons/fluent-emoji-flat/dog-face';
import graduationCap from '@iconify-icons/fluent-emoji-flat/graduation-cap';
import guitar from '@iconify-icons/fluent-emoji-flat/guitar';
import headphone from '@iconify-icons/fluent-emoji-flat/headphone';
import hotBeverage from '@iconify-icons/fluent-emoji-flat/hot-beverage';
import houseWithGarden from '@iconify-icons/fluent-emoji-flat/house-with-garden';
import joystick from '@iconify-icons/fluent-emoji-flat/joystick';
import laptop from '@iconify-icons/fluent-emoji-flat/laptop';
import mobilePhone from '@iconify-icons/fluent-emoji-flat/mobile-phone';
import moneyBag from '@iconify-icons/fluent-emoji-flat/money-bag';
import ring from '@iconify-icons/fluent-emoji-flat/ring';
import runningShoe from '@iconify-icons/fluent-emoji-flat/running-shoe';
import skis from '@iconify-icons/fluent-emoji-flat/skis';
import watch from '@iconify-icons/fluent-emoji-flat/watch';
import wrappedGift from '@iconify-icons/fluent-emoji-flat/wrapped-gift';

const ILLUSTRATIONS = {
  'admission-tickets': admissionTickets,
  airplane,
  automobile,
  'beach-with-umbrella': beachWithUmbrella,
  bicycle,
  camera,
  camping,
  'cat-face': catFace,
  coat,
  'couch-and-lamp': couchAndLamp,
  'dog-face': dogFace,
  'graduation-cap': graduationCap,
  guitar,
  headphone,
  'hot-beverage': hotBeverage,
  'house-with-garden': houseWithGarden,
  joystick,
  laptop,
  'mobile-phone': mobilePhone,
  'money-bag': moneyBag,
  ring,
  'running-shoe': runningShoe,
  skis,
  watch,
  'wrapped-gift': wrappedGift,
};

export function getGoalIllustration(goalName) {
  return ILLUSTRATIONS[inferGoalIllustration(goalName)];
}
