import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import WebSocket from 'ws';

import './network';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

globalThis.WebSocket = WebSocket;

// A screen is transformed when it is first opened, which is slow on a cold cache.
configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  // Replies from a real server arrive when they will, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React Native's mock phone has 200% text.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
