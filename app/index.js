// Installs the runtime that expo-image and the other Expo modules expect, so it comes first.
import 'expo';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';

AppRegistry.registerComponent(name, () => App);
