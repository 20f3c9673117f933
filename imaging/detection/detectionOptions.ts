/** Limits that trade accuracy for time. */
export interface DetectionOptions {
  /** Pixel count of the reduced image in which edges are found. */
  workingPixelCount: number;
  /** A working pixel is the mean of at most this number, squared, of source pixels. */
  maxSamplesPerAxis: number;
  maxLineCount: number;
  /** Number of candidate quads whose appearance is measured. */
  maxCandidateCount: number;
  /** Whether the sides are fitted again on the source image. */
  isRefinementEnabled: boolean;
}

export const STILL_DETECTION_OPTIONS: DetectionOptions = {
  workingPixelCount: 224 * 168,
  maxSamplesPerAxis: 4,
  maxLineCount: 56,
  maxCandidateCount: 1500,
  isRefinementEnabled: true,
};

export const LIVE_DETECTION_OPTIONS: DetectionOptions = {
  workingPixelCount: 160 * 120,
  maxSamplesPerAxis: 2,
  maxLineCount: 32,
  maxCandidateCount: 200,
  isRefinementEnabled: false,
};
