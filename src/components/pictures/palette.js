import { colors } from '../../constants/theme.js';

export const paint = {
  white: colors.card,
  mist: colors.well,
  lilac: colors.tile,
  lavender: colors.coolDecor,
  iris: colors.inputEdge,
  violet: colors.cool,
  indigo: colors.heading,
  slate: colors.control,
  midnight: colors.figure,
  ink: colors.tabActive,
  plum: colors.accent,
  mauve: colors.warm,
  pink: colors.tabCentre,
  rose: colors.warmDecor,
  cream: colors.warningFill,

  // The interface has no use for these, so they stay out of the theme.
  sky: '#D5DEF8',
  haze: '#CDC5F0',
  blush: '#F7E4EA',
  petal: '#EBC5D5',
  glow: '#FBE3B0',
  honey: '#EDB866',
  wood: '#D5A583',
  mint: '#C5DED2',
  leaf: '#8DBBA6',
  pine: '#5A917F',
};

export const skins = { fair: '#F5CDB6', olive: '#E0AC86', tan: '#C68A62', brown: '#A56B4A', deep: '#8D5940' };
export const hairs = { black: '#26233F', brown: '#5C3A36', auburn: '#A9553C', silver: '#A9A8BC', white: '#E9E7EE' };

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/**
 * A colour in shadow. It is opaque, so that overlapping shapes show no seam, and it deepens as it darkens,
 * because mixing in grey turns skin and yellows muddy.
 */
export function shade(color, amount = 0.14) {
  const darken = (value) => Math.round(255 * (value / 255) ** (1 + amount * 1.2) * (1 - amount * 0.5));
  return `rgb(${channels(color).map(darken).join(', ')})`;
}
