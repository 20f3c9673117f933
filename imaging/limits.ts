/** Skia cannot decode at a reduced scale, and one RGBA copy of this many pixels takes 208 MB. */
export const MAX_PHOTO_PIXEL_COUNT = 52_000_000;

export const MAX_PHOTO_SIZE_BYTES = 200_000_000;

export const MAX_OUTPUT_LONG_EDGE_PX = 8192;
