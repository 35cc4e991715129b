/** Palette keys for tinted surfaces. Each pair has at least 4.5:1 contrast. */
export const TONE_COLORS = {
  blush: { background: 'blush', content: 'accentStrong' },
  accent: { background: 'accentStrong', content: 'onAccent' },
  good: { background: 'goodSoft', content: 'good' },
  notice: { background: 'noticeSoft', content: 'notice' },
  danger: { background: 'dangerSoft', content: 'danger' },
  neutral: { background: 'hairline', content: 'inkSoft' },
  scrim: { background: 'scrimStrong', content: 'onAccent' },
};
