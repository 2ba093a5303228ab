import TrendCanvas from './TrendCanvas.web';

export const loadCanvas = async (): Promise<{ default: typeof TrendCanvas }> => ({
  default: TrendCanvas,
});
