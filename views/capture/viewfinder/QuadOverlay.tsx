import {useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {isReadyToCapture} from '../../../guidance/guidanceState';
import {fixedColors, MOTION_DURATION_MS} from '../../../helpers/theme';
import {useActiveTheme} from '../../../helpers/useActiveTheme';
import {mapFrameQuadToView} from '../../../imaging/frames/frameMapping';
import {getDistance} from '../../../imaging/geometry/quad';
import type {Point, Quad, Size} from '../../../imaging/types';
import {FRAME_TIMING} from '../frameTiming';
import {useGuidanceListener, useGuidanceValue} from '../useGuidance';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const CORNER_MARK_LENGTH_PT = 20;

/** `coordinates` holds x and y of each corner in turn, because Reanimated interpolates flat arrays. */
function getCorners(coordinates: number[]): Point[] {
  'worklet';
  return [0, 2, 4, 6].map(index => ({
    x: coordinates[index],
    y: coordinates[index + 1],
  }));
}

function getOutlinePath(corners: Point[]): string {
  'worklet';
  return `M${corners.map(({x, y}) => `${x} ${y}`).join('L')}Z`;
}

function formatMarkEnd(corner: Point, neighbor: Point): string {
  'worklet';
  const fraction = Math.min(
    1 / 3,
    CORNER_MARK_LENGTH_PT / getDistance(corner, neighbor),
  );
  return `${corner.x + fraction * (neighbor.x - corner.x)} ${corner.y + fraction * (neighbor.y - corner.y)}`;
}

function getCornerMarksPath(corners: Point[]): string {
  'worklet';
  return corners
    .map((corner, index) => {
      const start = formatMarkEnd(corner, corners[(index + 3) % 4]);
      const end = formatMarkEnd(corner, corners[(index + 1) % 4]);
      return `M${start}L${corner.x} ${corner.y}L${end}`;
    })
    .join('');
}

export function QuadOverlay({viewSize}: {viewSize: Size}): ReactElement {
  const {colors} = useActiveTheme();
  const color = useGuidanceValue(isReadyToCapture)
    ? colors.success
    : fixedColors.white;
  const isVisible = useGuidanceValue(state => state.corners !== null);
  const coordinates = useSharedValue(new Array<number>(8).fill(0));
  const drawnCorners = useRef<Quad | null>(null);

  useGuidanceListener(({analysis, corners}) => {
    if (analysis && corners && corners !== drawnCorners.current) {
      const target = mapFrameQuadToView(
        corners,
        analysis.frameSize,
        viewSize,
      ).flatMap(({x, y}) => [x, y]);
      // A new outline fades in where it is, instead of sliding from the previous one.
      coordinates.set(
        drawnCorners.current ? withTiming(target, FRAME_TIMING) : target,
      );
    }
    drawnCorners.current = corners;
  });

  const outlineProps = useAnimatedProps(() => ({
    d: getOutlinePath(getCorners(coordinates.get())),
  }));
  const marksProps = useAnimatedProps(() => ({
    d: getCornerMarksPath(getCorners(coordinates.get())),
  }));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, {duration: MOTION_DURATION_MS}),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Svg {...viewSize}>
        {/* The dark edge keeps white marks visible on a white wall. */}
        <AnimatedPath
          animatedProps={marksProps}
          fill="none"
          stroke={colors.background}
          strokeOpacity={0.25}
          strokeWidth={6}
        />
        <AnimatedPath
          testID="work-outline"
          animatedProps={outlineProps}
          fill="none"
          stroke={color}
          strokeWidth={1.25}
        />
        <AnimatedPath
          animatedProps={marksProps}
          fill="none"
          stroke={color}
          strokeWidth={4}
        />
      </Svg>
    </Animated.View>
  );
}
