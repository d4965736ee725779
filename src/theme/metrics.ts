export const spacing = {xs: 5, sm: 10, md: 15, gutter: 20, lg: 30} as const;

export const radii = {
  badge: 5,
  thumbnail: 10,
  card: 15,
  sheet: 30,
  pill: 999,
} as const;

export const sizes = {
  header: 60,
  button: 55,
  input: 50,
  chip: 36,
  touchTarget: 44,
  formMaxWidth: 560,
  detailMaxWidth: 1000,
  twoPaneMinWidth: 600,
} as const;

export const PHOTO_ASPECT_RATIO = 16 / 10;
