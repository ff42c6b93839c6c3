export const COLORS = {
  background: '#040B11',
  surface: '#0D1B2A',
  text: '#EBEBF0',
  secondaryText: '#A4A4AD',
  accent: '#3CABFF',
  button: '#005AA0',
  buttonText: '#FFFFFF',
  green: '#0CC25F',
  amber: '#FF9800',
  red: '#F9827A',
  border: '#606672',
  shutter: '#FFFFFF',
  imageBackground: '#000000',
  // Opaque enough to keep COLORS.text above 7:1 over a white scene.
  cameraBar: 'rgba(4, 11, 17, 0.82)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  value: 'Nunito-SemiBold',
  strongValue: 'Nunito-ExtraBold',
};

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20};

export const RADII = {badge: 4, control: 12, card: 16, sheet: 20, pill: 999};

export const TEXT_SIZES = {small: 14, body: 16, title: 20};

export const ICON_SIZES = {small: 20, medium: 24, large: 32, hero: 56};

export const TOUCH_TARGET_SIZE = 48;

export const MAX_FONT_SCALE = 1.5;
