import { LOCK_SCREENS } from '../lock/screens';
import { BlockScreen } from './BlockScreen';

export const BLOCK_SCREENS = [{ name: 'Block', component: BlockScreen }, ...LOCK_SCREENS];
