import { Platform } from 'react-native';

export const HEALTH_STORE_NAME = Platform.OS === 'ios' ? 'Apple Health' : 'Health Connect';
