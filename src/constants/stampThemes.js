import {COLORS} from './theme';

/** Fractions of the displayed image's short edge, shared by both renderers. */
export const STAMP_METRICS = {
  margin: 0.028,
  padding: 0.022,
  gap: 0.012,
  radius: 0.018,
  textSize: 0.031,
  strongTextSize: 0.038,
  markerTextSize: 0.028,
  logoSize: 0.08,
  logoMaxWidth: 0.3,
  outlineWidth: 0.003,
};

export const STAMP_LINE_HEIGHT = 1.35;

export const STAMP_LABEL_COLORS = {
  backgroundColor: COLORS.accent,
  textColor: COLORS.background,
};

const AMBER_MARKER = {
  markerColor: COLORS.amber,
  markerTextColor: COLORS.background,
};

export const STAMP_THEMES = {
  proof: {
    isBanner: false,
    backgroundColor: COLORS.cameraBar,
    textColor: '#FFFFFF',
    outlineColor: null,
    ...AMBER_MARKER,
  },
  site: {
    isBanner: true,
    backgroundColor: '#FFD600',
    textColor: COLORS.background,
    outlineColor: null,
    markerColor: COLORS.background,
    markerTextColor: '#FFD600',
  },
  minimal: {
    isBanner: false,
    backgroundColor: null,
    textColor: '#FFFFFF',
    outlineColor: '#000000',
    ...AMBER_MARKER,
  },
};

export const DEFAULT_THEME_ID = 'proof';

export const STAMP_CORNERS = ['tl', 'tr', 'bl', 'br'];

export const DEFAULT_STAMP_CORNER = 'bl';
