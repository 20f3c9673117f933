import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

/** Keeps the white status bar legible over a white wall. */
export function StatusBarScrim(): ReactElement {
  return (
    <View style={styles.scrim}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="scrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="black" stopOpacity={0.55} />
            <Stop offset="0.5" stopColor="black" stopOpacity={0.16} />
            <Stop offset="0.75" stopColor="black" stopOpacity={0.05} />
            <Stop offset="1" stopColor="black" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    width: '100%',
    height: 200,
    pointerEvents: 'none',
  },
});
