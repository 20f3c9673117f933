import {useKeepAwake} from 'expo-keep-awake';
import type {ReactElement} from 'react';
import {
  getAllCameraDevices,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';
import type {Camera, CameraLens, CameraViewProps} from '../../Camera';
import {DeviceView} from './DeviceView';
import {listLenses} from './listLenses';

async function getLenses(): Promise<CameraLens[]> {
  const mainDevice = await getDefaultCameraDevice('back');
  return mainDevice ? listLenses(mainDevice, getAllCameraDevices()) : [];
}

function CameraView(props: CameraViewProps): ReactElement {
  // During a batch on a tripod, nobody touches the display for minutes.
  useKeepAwake();
  return <DeviceView key={props.lens.deviceId} {...props} />;
}

export const camera: Camera = {getLenses, View: CameraView};
