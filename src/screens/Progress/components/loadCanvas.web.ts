/** In a browser, Skia needs WebGL and CanvasKit, which is served with the app and fetched on demand. */
export async function loadCanvas(): Promise<typeof import('./TrendCanvas')> {
  const gl = document.createElement('canvas').getContext('webgl2');
  if (!gl) throw new Error('WebGL is not available');
  gl.getExtension('WEBGL_lose_context')?.loseContext();
  await (await import('./canvasKit.web')).loadCanvasKit();
  return import('./TrendCanvas');
}
