import {
  ViroARScene,
  ViroARSceneNavigator,
  type ViroAnchor,
} from '@reactvision/react-viro';
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import {Platform} from 'react-native';
import type {TrackingSample} from '../../../wall/tracking';
import type {ArViewProps} from '../../AugmentedReality';
import {convertPlane, convertTracking} from './convertEvents';
import {
  measureFieldOfViewRadians,
  takeSnapshot,
  type SceneNavigator,
} from './navigatorCalls';
import {WorkNode} from './WorkNode';

/** Typical of a phone's main camera. It affects touches and overlays, never the work's size. */
const DEFAULT_FIELD_OF_VIEW_RADIANS = 1.13;

/** The navigator keeps the scene component of its first render, so later props reach it through context. */
const ScenePropsContext = createContext<ComponentProps<typeof ViroARScene>>({});

function Scene(): ReactElement {
  return <ViroARScene {...useContext(ScenePropsContext)} />;
}

export function ViroView({
  ref,
  size,
  placedWork,
  onCameraChange,
}: ArViewProps): ReactElement {
  const navigatorRef = useRef<ViroARSceneNavigator>(null);
  const anchors = useRef(new Map<string, ViroAnchor>());
  const fieldOfViewRadians = useRef(DEFAULT_FIELD_OF_VIEW_RADIANS);
  const sample = useRef<TrackingSample>({
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    state: 'unavailable',
    reason: 'none',
    lightIntensity: null,
  });
  const [hasFoundPlane, setHasFoundPlane] = useState(false);

  function getNavigator(): SceneNavigator {
    if (!navigatorRef.current) {
      throw new Error('ViroARSceneNavigator is not mounted');
    }
    return navigatorRef.current.arSceneNavigator;
  }

  useImperativeHandle(
    ref,
    () => ({
      getTrackingSample: () => sample.current,
      getPlanes: () => [...anchors.current.values()].map(convertPlane),
      takeSnapshot: async () => takeSnapshot(getNavigator()),
    }),
    [],
  );

  // The renderer has the real camera's projection only once it is tracking.
  useEffect(() => {
    if (hasFoundPlane) {
      measureFieldOfViewRadians(getNavigator(), size)
        .catch(() => DEFAULT_FIELD_OF_VIEW_RADIANS)
        .then(radians => {
          fieldOfViewRadians.current = radians;
        });
    }
  }, [hasFoundPlane, size]);

  function storeAnchor(anchor: ViroAnchor): void {
    if (anchor.alignment === 'Vertical') {
      anchors.current.set(anchor.anchorId, anchor);
      setHasFoundPlane(true);
    }
  }

  function removeAnchor(anchor?: ViroAnchor): void {
    if (anchor) {
      anchors.current.delete(anchor.anchorId);
    }
  }

  const sceneProps: ComponentProps<typeof ViroARScene> = {
    anchorDetectionTypes: ['planesVertical'],
    onAnchorFound: storeAnchor,
    onAnchorUpdated: storeAnchor,
    onAnchorRemoved: removeAnchor,
    onTrackingUpdated(state, reason) {
      sample.current = {...sample.current, ...convertTracking(state, reason)};
    },
    onAmbientLightUpdate({intensity}) {
      sample.current = {...sample.current, lightIntensity: intensity};
    },
    onCameraTransformUpdate({position, forward, up}) {
      onCameraChange({
        position,
        forward,
        up,
        verticalFieldOfViewRadians: fieldOfViewRadians.current,
      });
    },
    children: placedWork && <WorkNode {...placedWork} />,
  };

  return (
    <ScenePropsContext value={sceneProps}>
      <ViroARSceneNavigator
        ref={navigatorRef}
        initialScene={{scene: Scene}}
        // The default is the vendor's cloud anchor service.
        provider="none"
        autofocus
        // Tone mapping and bloom would change the work's colors.
        hdrEnabled={false}
        bloomEnabled={false}
        pbrEnabled={false}
        shadowsEnabled={false}
      />
    </ScenePropsContext>
  );
}
