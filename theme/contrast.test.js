import Color from 'color';

import { themes } from './themes';
import { tones } from './tokens';

const MINIMUM_CONTRAST = 4.5;

const buildColorPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );

const COLOR_PAIRS = [
  ...buildColorPairs(
    ['text', 'textMuted', 'primary', 'success', 'warning', 'danger'],
    ['background', 'surface', 'primaryTint'],
  ),
  ...buildColorPairs(['onHero', 'onHeroMuted', 'accent'], ['heroStart', 'heroEnd']),
  ...Object.values(tones),
];

test.each(Object.values(themes))(
  'every text and background pair of $name has a contrast of 4.5:1',
  (theme) => {
    const overlay = Color(theme.colors.heroOverlay);
    const colors = {
      ...theme.colors,
      heroOverlay: Color(theme.colors.heroStart).mix(overlay.alpha(1), overlay.alpha()),
    };

    const failingPairs = COLOR_PAIRS.filter(
      ({ foreground, background }) =>
        Color(colors[foreground]).contrast(Color(colors[background])) < MINIMUM_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  },
);
