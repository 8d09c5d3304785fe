/** Metro provides CSS imports and `require.context`; Jest has neither. Import this before AppRoot. */
import { getMockContext } from 'expo-router/testing-library';

jest.doMock('@/global.css', () => ({}));
jest.doMock('@/routes', () => ({ routes: getMockContext('./src/app') }));

// The router's testing library installs a Reanimated mock that lacks hooks that the app uses.
jest.dontMock('react-native-reanimated');
