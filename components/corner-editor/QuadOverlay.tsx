import {Circle, Group, Path, RoundedRect} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {useDerivedValue} from 'react-native-reanimated';
import {DARK_THEME, fixedColors} from '../../helpers/theme';
import {FULL_FRAME, type Quad} from '../../imaging/types';
import {getViewCorners, type EditorLayout} from './editorLayout';
import {getHandleCenter, type Drag, type Handle} from './handles';
import type {DragValues} from './useHandleDrag';

type HandleProps = DragValues & {index: number};

const CORNER_RADIUS_PT = 13;
const EDGE_GRIP = {x: -12, y: -2.5, width: 24, height: 5, r: 2.5};
const OUTSIDE_COLOR = 'rgba(0, 0, 0, 0.3)';
const CORNER_COLOR = 'rgba(255, 255, 255, 0.2)';
const ACTIVE_COLOR = DARK_THEME.colors.accent;
const ACTIVE_CORNER_COLOR = `${ACTIVE_COLOR}99`;
/** Drawn under white lines, so that they show on white paper. */
export const CONTRAST_COLOR = 'rgba(0, 0, 0, 0.5)';

export function getQuadPath(quad: Quad): string {
  'worklet';
  return `M${quad.map(({x, y}) => `${x} ${y}`).join('L')}Z`;
}

function isDragged(drag: Drag | null, {kind, index}: Handle): boolean {
  'worklet';
  return drag?.handle.kind === kind && drag.handle.index === index;
}

/** Dims the photo outside the quad, and draws the outline with its handles. */
export function QuadOverlay({
  layout,
  viewCorners,
  drag,
}: DragValues & {layout: EditorLayout}): ReactElement {
  const framePath = getQuadPath(getViewCorners(layout, FULL_FRAME));
  const outlinePath = useDerivedValue(() => getQuadPath(viewCorners.get()));
  const outsidePath = useDerivedValue(() => framePath + outlinePath.get());
  return (
    <>
      <Path path={outsidePath} fillType="evenOdd" color={OUTSIDE_COLOR} />
      <Path
        path={outlinePath}
        style="stroke"
        strokeWidth={1.25}
        strokeJoin="round"
        color={fixedColors.white}
      />
      {FULL_FRAME.map((_corner, index) => (
        <Group key={index}>
          <EdgeHandle index={index} viewCorners={viewCorners} drag={drag} />
          <CornerHandle index={index} viewCorners={viewCorners} drag={drag} />
        </Group>
      ))}
    </>
  );
}

function CornerHandle({index, viewCorners, drag}: HandleProps): ReactElement {
  const center = useDerivedValue(() => viewCorners.get()[index]);
  const fillColor = useDerivedValue(() =>
    isDragged(drag.get(), {kind: 'corner', index})
      ? ACTIVE_CORNER_COLOR
      : CORNER_COLOR,
  );
  const circle = {c: center, r: CORNER_RADIUS_PT};
  return (
    <>
      <Circle {...circle} color={fillColor} />
      <Circle
        {...circle}
        style="stroke"
        strokeWidth={3.5}
        color={CONTRAST_COLOR}
      />
      <Circle
        {...circle}
        style="stroke"
        strokeWidth={2}
        color={fixedColors.white}
      />
    </>
  );
}

function EdgeHandle({index, viewCorners, drag}: HandleProps): ReactElement {
  const transform = useDerivedValue(() => {
    const corners = viewCorners.get();
    const {x, y} = getHandleCenter(corners, {kind: 'edge', index});
    const rotate = Math.atan2(y - corners[index].y, x - corners[index].x);
    return [{translateX: x}, {translateY: y}, {rotate}];
  });
  const color = useDerivedValue(() =>
    isDragged(drag.get(), {kind: 'edge', index})
      ? ACTIVE_COLOR
      : fixedColors.white,
  );
  return (
    <Group transform={transform}>
      <RoundedRect
        {...EDGE_GRIP}
        style="stroke"
        strokeWidth={1.5}
        color={CONTRAST_COLOR}
      />
      <RoundedRect {...EDGE_GRIP} color={color} />
    </Group>
  );
}
