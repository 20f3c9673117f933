import {setWasmUrl} from '@lottiefiles/dotlottie-react';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import lottieWasmUrl from '../../node_modules/@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm?url';
import {loadFonts} from './fonts';

setWasmUrl(lottieWasmUrl);
await Promise.all([
  LoadSkiaWeb({locateFile: () => canvasKitWasmUrl}),
  loadFonts(),
]);

// Skia's module reads CanvasKit when it is imported, so the app is imported afterwards.
const {startPreview} = await import('./startPreview');
await startPreview();
