import {Circle, Group, Path} from '@shopify/react-native-skia';
import type {ReactElement, ReactNode} from 'react';
import {useDerivedValue} from 'react-native-reanimated';
import {DARK_THEME, fixedColors} from '../../helpers/theme';
import type {Size} from '../../imaging/types';
import {getLoupeCenter, LOUPE_RADIUS_PT} from './editorLayout';
import {getHandleCenter} from './handles';
import {CONTRAST_COLOR, getQuadPath} from './QuadOverlay';
import type {DragValues} from './useHandleDrag';

interface LoupeProps extends DragValues {
  viewSize: Size;
  /** The drawing to magnify, in view coordinates. */
  children: ReactNode;
}

const MAGNIFICATION = 3;
const CROSSHAIR_PATH = 'M-18 0H18M0 -18V18';
const LENS_CLIP = {
  rect: {
    x: -LOUPE_RADIUS_PT,
    y: -LOUPE_RADIUS_PT,
    width: 2 * LOUPE_RADIUS_PT,
    height: 2 * LOUPE_RADIUS_PT,
  },
  rx: LOUPE_RADIUS_PT,
  ry: LOUPE_RADIUS_PT,
};
const OFFSCREEN_POINT = {x: -2 * LOUPE_RADIUS_PT, y: 0};

/** Magnifies the handle that is being dragged. Between drags it lies outside the canvas. */
export function Loupe({
  viewSize,
  viewCorners,
  drag,
  children,
}: LoupeProps): ReactElement {
  const lensTransform = useDerivedValue(() => {
    const touch = drag.get()?.touch;
    const {x, y} = touch ? getLoupeCenter(viewSize, touch) : OFFSCREEN_POINT;
    return [{translateX: x}, {translateY: y}];
  });
  const contentTransform = useDerivedValue(() => {
    const handle = drag.get()?.handle;
    const {x, y} = handle
      ? getHandleCenter(viewCorners.get(), handle)
      : OFFSCREEN_POINT;
    return [{scale: MAGNIFICATION}, {translateX: -x}, {translateY: -y}];
  });
  const outlinePath = useDerivedValue(() => getQuadPath(viewCorners.get()));

  return (
    <Group transform={lensTransform}>
      <Circle
        cx={0}
        cy={0}
        r={LOUPE_RADIUS_PT}
        color={DARK_THEME.colors.background}
      />
      <Group clip={LENS_CLIP}>
        <Group transform={contentTransform}>
          {children}
          <Path
            path={outlinePath}
            style="stroke"
            strokeWidth={1 / MAGNIFICATION}
            color={DARK_THEME.colors.accent}
          />
        </Group>
      </Group>
      <Path
        path={CROSSHAIR_PATH}
        style="stroke"
        strokeWidth={2.5}
        color={CONTRAST_COLOR}
      />
      <Path
        path={CROSSHAIR_PATH}
        style="stroke"
        strokeWidth={1}
        color={fixedColors.white}
      />
      <Circle
        cx={0}
        cy={0}
        r={LOUPE_RADIUS_PT}
        style="stroke"
        strokeWidth={2}
        color={fixedColors.white}
      />
    </Group>
  );
}
