import { View } from 'react-native';

// It loads nothing. A test reads its `source`, and plays the page through its handlers.
export const WebView = props => <View testID="web-view" {...props} />;
