import {useSyncExternalStore, type ReactElement} from 'react';
import {ObservableValue} from '../ObservableValue';
import {
  ControlGroup,
  RangeControl,
  SelectControl,
} from '../preview/controls/inputs';
import artworks from '../sample-artworks/artworks.json';
import type {CameraSimulator} from './CameraSimulator';
import {CAMERA_FAULTS, type Scene} from './scene';

const NO_ARTWORK = 'none';

function bindValue<Value>(
  value: Value,
  onChange: (value: Value) => void,
): ObservableValue<Value> {
  const observable = new ObservableValue(value);
  observable.subscribeToChanges(onChange);
  return observable;
}

export function SceneControls({
  simulator,
}: {
  simulator: CameraSimulator;
}): ReactElement {
  const scene = useSyncExternalStore(
    simulator.subscribe,
    () => simulator.scene,
  );

  function bindField<Key extends keyof Scene>(
    key: Key,
  ): ObservableValue<Scene[Key]> {
    return bindValue(scene[key], value =>
      simulator.updateScene({[key]: value}),
    );
  }

  return (
    <ControlGroup title="Camera">
      <SelectControl
        label="Artwork"
        options={[...artworks.map(({file}) => file), NO_ARTWORK]}
        observable={bindValue(scene.artworkPath ?? NO_ARTWORK, file =>
          simulator.updateScene({
            artworkPath: file === NO_ARTWORK ? null : file,
          }),
        )}
      />
      <SelectControl
        label="Surface"
        observable={bindField('surface')}
        options={['wall', 'easel', 'table', 'floor']}
      />
      <RangeControl
        label="Tilt"
        observable={bindField('tiltDegrees')}
        min={-20}
        max={20}
        step={0.2}
      />
      <RangeControl
        label="Distance"
        observable={bindField('distance')}
        min={0.8}
        max={3}
        step={0.02}
      />
      <RangeControl
        label="Glare"
        observable={bindField('glare')}
        min={0}
        max={1}
        step={0.05}
      />
      <RangeControl
        label="Light"
        observable={bindField('light')}
        min={0.1}
        max={1}
        step={0.05}
      />
      <RangeControl
        label="Color cast"
        observable={bindField('warmth')}
        min={-1}
        max={1}
        step={0.1}
      />
      <RangeControl
        label="Shake"
        observable={bindField('shake')}
        min={0}
        max={1}
        step={0.05}
      />
      <SelectControl
        label="Camera fault"
        observable={bindField('fault')}
        options={CAMERA_FAULTS}
      />
    </ControlGroup>
  );
}
