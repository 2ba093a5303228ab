import type { Skia } from '@shopify/react-native-skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import type { CanvasKit } from 'canvaskit-wasm';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { paintLines, type TrendCanvasProps } from './paintLines';

export const loadCanvasKit = (): Promise<void> => LoadSkiaWeb({ locateFile: () => wasmUrl });

function paintPixels({ lines, width, height }: TrendCanvasProps): ImageData {
  const canvasKit = Reflect.get(globalThis, 'CanvasKit') as CanvasKit;
  // The package declares these types twice, once for each of its builds.
  const skia = JsiSkApi(canvasKit) as unknown as typeof Skia;
  const size = {
    width: Math.round(width * devicePixelRatio),
    height: Math.round(height * devicePixelRatio),
  };
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error('Skia could not make a surface');
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color('transparent'));
  canvas.scale(devicePixelRatio, devicePixelRatio);
  paintLines(skia, canvas, lines);
  const pixels = canvas.readPixels(0, 0, {
    ...size,
    colorType: canvasKit.ColorType.RGBA_8888.value,
    alphaType: canvasKit.AlphaType.Unpremul.value,
  });
  surface.dispose();
  return new ImageData(new Uint8ClampedArray(pixels ?? []), size.width, size.height);
}

/**
 * Paints once, without WebGL. Skia's own view for browsers compiles shaders for this small chart,
 * and then asks for every animation frame for as long as it is mounted, in sight or not.
 */
export default function TrendCanvas({ lines, width, height }: TrendCanvasProps): ReactNode {
  const element = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => {
    if (!element.current) return;
    const image = paintPixels({ lines, width, height });
    element.current.width = image.width;
    element.current.height = image.height;
    element.current.getContext('2d')?.putImageData(image, 0, 0);
  }, [lines, width, height]);
  return <canvas ref={element} style={{ position: 'relative', width, height }} />;
}
