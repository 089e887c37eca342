import { degreesAcross, type Point } from '@car-marketplace/contract/road/geography';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import { useColors, useScheme } from '../../theme';
import { type PinMapProps, PIN_COLORS, useMapFrame } from './pins';

function regionAround(centre: Point, radiusM: number): Region {
  const across = degreesAcross(2 * radiusM, centre);
  return {
    latitude: centre.lat,
    longitude: centre.lng,
    latitudeDelta: across.lat,
    longitudeDelta: across.lng,
  };
}

/** The view only: it looks up no address, place or route. */
export function PinMap(props: PinMapProps) {
  const { label, centre, radiusM, pins, height, onPinPress, onPointPress } = props;
  const { lat, lng } = centre;
  const colors = useColors();
  const scheme = useScheme();
  const map = useRef<MapView>(null);
  // A map that is only looked at lets the page scroll under the thumb.
  const isStill = !onPinPress && !onPointPress;

  useEffect(() => {
    map.current?.animateToRegion(regionAround({ lat, lng }, radiusM));
  }, [lat, lng, radiusM]);

  return (
    <View
      accessible={isStill}
      role="img"
      aria-label={label}
      pointerEvents={isStill ? 'none' : 'auto'}
      style={[useMapFrame().frame, { height }]}
    >
      <MapView
        // Android reads the colour scheme only when it makes the map.
        key={scheme}
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={regionAround(centre, radiusM)}
        userInterfaceStyle={scheme}
        // Android's toolbar leads to directions in another app.
        toolbarEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => map.current?.animateToRegion(regionAround(centre, radiusM), 0)}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action === 'marker-press') return;
          onPointPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
        }}
      >
        {pins.map(pin => (
          <Marker
            // Android does not repaint a marker whose colour changes.
            key={`${pin.id} ${pin.kind}`}
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            title={pin.title}
            pinColor={colors[PIN_COLORS[pin.kind]]}
            onPress={() => onPinPress?.(pin.id)}
          />
        ))}
      </MapView>
    </View>
  );
}
