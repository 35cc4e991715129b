/**
 * The Amikina mark: two friends whose linked arms form a smile. Every path is
 * filled and drawn in a square of `LOGO_VIEW_BOX_SIZE` units.
 */
export const LOGO_VIEW_BOX_SIZE = 100;

export const LOGO_PATHS = [
  'M30 11a12 12 0 1 0 0 24a12 12 0 0 0 0-24z',
  'M70 11a12 12 0 1 0 0 24a12 12 0 0 0 0-24z',
  'M30 40c5 0 8.5 2.5 11 6c2.4 3.4 5 6 9 6s6.6-2.6 9-6c2.5-3.5 6-6 11-6c6 0 10 4 11.5 9.5l9 32c1.1 4-1.4 7.5-5.5 7.5H61c-4 0-6.4-3.2-5.7-7l3.9-22.5c-2.7 1.6-5.7 2.5-9.2 2.5s-6.5-0.9-9.2-2.5L44.7 82c0.7 3.8-1.7 7-5.7 7H15c-4.1 0-6.6-3.5-5.5-7.5l9-32C20 44 24 40 30 40z',
];
