import { Component } from 'react';
import { View } from 'react-native';

// It draws nothing. A test reads its `initialRegion`, and taps it through `onPress`.
export default class MapView extends Component {
  animateToRegion() {}

  render() {
    return <View testID="map" {...this.props} />;
  }
}

export const Marker = props => <View testID="pin" {...props} />;
