/** Larger text in the banner and the controls would cover the wall. */
export const MAX_OVERLAY_FONT_SCALE = 1.3;
