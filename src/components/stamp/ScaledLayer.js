import {StyleSheet, View} from 'react-native';

/** Covers `width` by `height` dp with children that are laid out 1 / `scale` times as large. */
export default function ScaledLayer({width, height, scale, children}) {
  const frame = {
    left: (width - width / scale) / 2,
    top: (height - height / scale) / 2,
    width: width / scale,
    height: height / scale,
    transform: [{scale}],
  };
  return <View style={[styles.layer, frame]}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', pointerEvents: 'none'},
});
