/** A hanging work's shadow, as translucent black rectangles, which both Skia and the AR renderer can draw. */
export const SHADOW = {
  /** Downward. */
  offsetMeters: 0.012,
  layerSpreadsMeters: [0, 0.003, 0.006, 0.01, 0.014, 0.019],
  layerOpacity: 0.04,
};
