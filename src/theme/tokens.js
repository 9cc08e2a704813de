export const spacing = { gutter: 16, cardPadding: 14, cardGap: 10, fieldGap: 16 };

export const radii = { input: 12, button: 14, card: 16, largeCard: 20, sheet: 24, hero: 28, round: 999 };

export const MIN_TOUCH_SIZE = 44;

export const SLIDE_SPRING = { damping: 22, stiffness: 220, mass: 0.9 };
export const REFLOW_DURATION_MS = 200;

/** Text styles by variant, each with the name of its default colour. */
export const typography = {
  hero: { color: 'title', fontSize: 36, lineHeight: 44, fontWeight: '800' },
  display: { color: 'title', fontSize: 24, lineHeight: 30, fontWeight: '800' },
  title: { color: 'title', fontSize: 18, lineHeight: 24, fontWeight: '800' },
  header: { color: 'title', fontSize: 17, lineHeight: 22, fontWeight: '700' },
  cardTitle: { color: 'title', fontSize: 15, lineHeight: 20, fontWeight: '700' },
  item: { color: 'title', fontSize: 15, lineHeight: 20, fontWeight: '500' },
  message: { color: 'title', fontSize: 15, lineHeight: 21 },
  label: { color: 'title', fontSize: 14, lineHeight: 19, fontWeight: '700' },
  body: { color: 'body', fontSize: 14, lineHeight: 20 },
  meta: { color: 'muted', fontSize: 12, lineHeight: 17 },
  overline: {
    color: 'muted',
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  pill: { color: 'muted', fontSize: 11, lineHeight: 15, fontWeight: '700' },
};
