export const SPACING = {
  tiny: 4,
  small: 8,
  betweenCards: 12,
  insideCard: 14,
  screenMargin: 16,
  large: 24,
} as const;

export const RADIUS = { summary: 22, card: 18, button: 16, thumbnail: 14, pill: 999 } as const;

export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET_SIZE = 44;
