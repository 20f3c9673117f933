import {useRef, useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {fixedColors, radii, spacing} from '../../../helpers/theme';
import {useActiveTheme} from '../../../helpers/useActiveTheme';
import type {Histogram} from '../../../imaging/frames/types';
import {messages} from '../messages';
import {useGuidanceListener} from '../useGuidance';

const WIDTH_PT = 96;
const HEIGHT_PT = 40;
const CLIPPING_MARK = {y: 8, width: 3, height: HEIGHT_PT - 8, rx: 1};
const REFRESH_INTERVAL_MS = 125;
/** Less clipping than this is a few specks, which no exposure avoids. */
const MIN_CLIPPED_FRACTION = 0.005;

function getCurvePath(bins: number[]): string {
  const peak = Math.max(...bins);
  // The square root keeps the work's tones visible beside the peak of a plain wall.
  const points = bins.map(
    (fraction, index) =>
      `${((index + 0.5) / bins.length) * WIDTH_PT} ${(1 - Math.sqrt(fraction / peak)) * HEIGHT_PT}`,
  );
  return `M0 ${HEIGHT_PT}L${points.join('L')}L${WIDTH_PT} ${HEIGHT_PT}Z`;
}

export function HistogramChart(): ReactNode {
  const {formatMessage} = useIntl();
  const {colors} = useActiveTheme();
  const [histogram, setHistogram] = useState<Histogram | null>(null);
  const refreshTimeMs = useRef(-Infinity);

  useGuidanceListener(({analysis, frameTimeMs}) => {
    if (
      analysis &&
      frameTimeMs - refreshTimeMs.current >= REFRESH_INTERVAL_MS
    ) {
      refreshTimeMs.current = frameTimeMs;
      setHistogram(analysis.histogram);
    }
  });

  if (!histogram) {
    return null;
  }
  const clippedEnds = [
    {
      fraction: histogram.clippedShadowFraction,
      x: 0,
      color: colors.accent,
      message: messages.shadowsClipped,
    },
    {
      fraction: histogram.clippedHighlightFraction,
      x: WIDTH_PT - CLIPPING_MARK.width,
      color: colors.danger,
      message: messages.highlightsClipped,
    },
  ].filter(({fraction}) => fraction >= MIN_CLIPPED_FRACTION);
  const label = [messages.histogram, ...clippedEnds.map(({message}) => message)]
    .map(message => formatMessage(message))
    .join('. ');

  return (
    <View accessible role="img" aria-label={label} style={styles.panel}>
      <Svg width={WIDTH_PT} height={HEIGHT_PT}>
        <Path
          d={getCurvePath(histogram.bins)}
          fill={colors.text}
          fillOpacity={0.85}
        />
        {clippedEnds.map(({x, color}) => (
          <Rect key={x} {...CLIPPING_MARK} x={x} fill={color} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: fixedColors.overlay,
  },
});
