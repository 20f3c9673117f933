import type {ReactElement} from 'react';
import {
  ControlGroup,
  RangeControl,
  SelectControl,
} from '../preview/controls/inputs';
import {renderRoom} from './drawRoom';
import {PHOTO_CAMERA, PHOTO_SIZE} from './room';
import {
  AVAILABILITIES,
  TRACKING_CONDITIONS,
  WALL_DETECTIONS,
  type RoomSimulator,
} from './RoomSimulator';

export function RoomControls({
  simulator,
}: {
  simulator: RoomSimulator;
}): ReactElement {
  async function downloadPhoto(): Promise<void> {
    const scene = await simulator.loadScene(PHOTO_CAMERA, false, null);
    const link = document.createElement('a');
    link.href = renderRoom(PHOTO_SIZE, scene);
    link.download = 'wall.jpg';
    link.click();
  }

  return (
    <ControlGroup title="Place on Wall">
      <SelectControl
        label="AR support"
        observable={simulator.availability}
        options={AVAILABILITIES}
      />
      <SelectControl
        label="AR tracking"
        observable={simulator.tracking}
        options={TRACKING_CONDITIONS}
      />
      <SelectControl
        label="Wall plane"
        observable={simulator.wallDetection}
        options={WALL_DETECTIONS}
      />
      <RangeControl
        label="Angle to wall"
        observable={simulator.angleDegrees}
        min={-50}
        max={50}
        step={1}
      />
      <RangeControl
        label="Distance to wall"
        observable={simulator.distanceMeters}
        min={1}
        max={5}
        step={0.1}
      />
      <button type="button" onClick={downloadPhoto}>
        Download a wall photo
      </button>
    </ControlGroup>
  );
}
