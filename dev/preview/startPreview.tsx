import {createRoot} from 'react-dom/client';
import {startApp} from '../../navigation/startApp';
import {createPreviewServices} from './createPreviewServices';
import {loadSampleLibrary} from './loadSampleLibrary';
import {PhoneDisplay} from './navigator/PhoneDisplay';
import {PreviewNavigator} from './navigator/PreviewNavigator';
import {previewOptions} from './previewOptions';
import {scaleText} from './scaleText';

export async function startPreview(): Promise<void> {
  const navigator = new PreviewNavigator();
  const {services, controls} = await createPreviewServices(navigator);
  scaleText(previewOptions.textScale);
  createRoot(document.getElementById('preview')!).render(
    <>
      <PhoneDisplay navigator={navigator} />
      <aside id="controls">{controls}</aside>
    </>,
  );
  if (previewOptions.hasSampleLibrary) {
    await loadSampleLibrary(services);
  }
  await startApp(services);
}
