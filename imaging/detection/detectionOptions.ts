/** Limits that trade accuracy for time. */
export interface DetectionOptions {
  /** Pixel count of the reduced image in which edges are found. */
  workingPixelCount: number;
  /** A working pixel is the mean of at most this number, squared, of source pixels. */
  maxSamplesPerAxis: number;
  /** The faintest edge in 8-bit levels. White paper on a white table has about 2. */
  minEdgeMagnitude: number;
  maxLineCount: number;
  /** The search for quads starts from this many corners and sides. */
  seedCornerCount: number;
  seedSideCount: number;
  /** Number of quads whose four sides are compared with each other. */
  maxCandidateCount: number;
  /** Whether the sides are fitted again on the source image. */
  isRefinementEnabled: boolean;
}

export const STILL_DETECTION_OPTIONS: DetectionOptions = {
  workingPixelCount: 224 * 168,
  maxSamplesPerAxis: 4,
  minEdgeMagnitude: 1.5,
  maxLineCount: 64,
  seedCornerCount: 400,
  seedSideCount: 120,
  maxCandidateCount: 100,
  isRefinementEnabled: true,
};

export const LIVE_DETECTION_OPTIONS: DetectionOptions = {
  workingPixelCount: 144 * 108,
  maxSamplesPerAxis: 2,
  minEdgeMagnitude: 5,
  maxLineCount: 32,
  seedCornerCount: 120,
  seedSideCount: 30,
  maxCandidateCount: 30,
  isRefinementEnabled: false,
};
