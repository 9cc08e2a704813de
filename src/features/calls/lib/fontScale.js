// For text that shares a fixed height with the call's pictures and controls, and cannot scroll.
export const MAX_FONT_SCALE = 1.3;
