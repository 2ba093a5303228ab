type CanvasModule = typeof import('./TrendCanvas');

/**
 * Metro reports an error in a late-loaded module as fatal instead of throwing it. The report is
 * intercepted here, so that a failure of Skia costs only the chart.
 */
export async function loadCanvas(): Promise<CanvasModule> {
  const report = ErrorUtils.getGlobalHandler();
  const failures: unknown[] = [];
  ErrorUtils.setGlobalHandler((error) => failures.push(error));
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const loaded = require('./TrendCanvas') as CanvasModule;
    if (failures.length > 0) throw failures[0];
    return loaded;
  } finally {
    ErrorUtils.setGlobalHandler(report);
  }
}
