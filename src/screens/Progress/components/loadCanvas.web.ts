/** In a browser, Skia needs CanvasKit, which is served with the app and fetched on demand. */
export async function loadCanvas(): Promise<typeof import('./TrendCanvas.web')> {
  const canvasModule = await import('./TrendCanvas.web');
  await canvasModule.loadCanvasKit();
  return canvasModule;
}
