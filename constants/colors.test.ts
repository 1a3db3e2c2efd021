import { colorsByScheme } from './colors';

const WCAG_AA_CONTRAST = 4.5;
const WCAG_GRAPHIC_CONTRAST = 3;
const TONES = ['success', 'warning', 'info', 'highlight', 'danger', 'neutral'];
const SURFACES = ['background', 'card', 'input'];

const textOnSurfacePairs = [
  ...['text', 'muted', 'primary', ...TONES].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...['header', 'gradientStart', 'gradientEnd'].flatMap((surface) => [
    ['onHeader', surface],
    ['onHeaderMuted', surface],
  ]),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onAccent', 'headerSelection'],
  ['onHeader', 'toast'],
  ['toastAction', 'toast'],
];

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'])('every %s text colour meets WCAG AA on its surfaces', (scheme) => {
  const colors = colorsByScheme[scheme];
  const failingPairs = textOnSurfacePairs.filter(
    ([text, surface]) => getContrast(colors[text], colors[surface]) < WCAG_AA_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});

test.each(['chartCost', 'chartSelectedCost'])(
  'the dark %s bar stands out from its card',
  (name) => {
    const colors = colorsByScheme.dark;
    expect(getContrast(colors[name], colors.card)).toBeGreaterThan(WCAG_GRAPHIC_CONTRAST);
  },
);
