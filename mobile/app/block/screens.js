import { LOCK_SCREENS } from '@/app/lock/screens';
import { BlockScreen } from './BlockScreen';

export const BLOCK_SCREENS = [{ name: 'Block', component: BlockScreen }, ...LOCK_SCREENS];
