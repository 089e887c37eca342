// Installs the runtime that expo-image and the other Expo modules expect, so it comes first.
import 'expo';
// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';

AppRegistry.registerComponent(name, () => App);
