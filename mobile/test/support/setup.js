import Ionicons from '@expo/vector-icons/Ionicons';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Outside App, an icon would otherwise load its font and re-render after the test has ended.
beforeAll(() => Ionicons.loadFont());
