import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

export const loadCanvasKit = (): Promise<void> => LoadSkiaWeb({ locateFile: () => wasmUrl });
