// Text colours keep a contrast of 4.5 on page, card, well, wash and note. `copy` must not sit on `tile`.
export const colors = {
  page: '#F7F7FB',
  card: '#FFFFFF',
  hairline: '#ECE8F4',
  well: '#F4F1FA',
  wash: '#F2F1F8',
  note: '#EEF1FF',
  tile: '#E3E0F4',
  scrim: '#22213A57',
  outline: '#B6ACEA',
  inputEdge: '#9586CB',

  control: '#595D7C',
  controlPressed: '#4B4F6B',
  onControl: '#FFFFFF',
  heading: '#4652A4',
  figure: '#2F356B',
  copy: '#626784',
  accent: '#893467',
  warm: '#8C6277',
  cool: '#7364A6',
  // Too pale for text.
  warmDecor: '#C79AB0',
  coolDecor: '#AFA1E8',

  tabIdle: '#EFEFF5',
  tabActive: '#1B2046',
  tabCentre: '#C97BA0',

  error: '#A31414',
  errorFill: '#FFF0F4',
  success: '#267344',
  successFill: '#EAF5F0',
  warning: '#A45D00',
  warningFill: '#FFF6E5',
};

export const tones = {
  info: { ink: colors.control, fill: colors.wash, icon: 'information-outline' },
  accent: { ink: colors.accent, fill: colors.well, icon: 'heart-outline' },
  success: { ink: colors.success, fill: colors.successFill, icon: 'check-circle-outline' },
  warning: { ink: colors.warning, fill: colors.warningFill, icon: 'alert-outline' },
  error: { ink: colors.error, fill: colors.errorFill, icon: 'alert-circle-outline' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { sm: 10, md: 14, lg: 20, pill: 999 };
export const sizes = { touch: 44, control: 48, tabBar: 60, centreTab: 76, centreTabRise: 36 };

export const TITLE_FONT = 'BarlowCondensed_700Bold';

export const type = {
  display: { fontFamily: TITLE_FONT, fontSize: 40, lineHeight: 46, color: colors.control },
  header: { fontFamily: TITLE_FONT, fontSize: 25, lineHeight: 30, color: colors.control },
  hero: { fontSize: 44, fontWeight: '800', color: colors.figure, fontVariant: ['tabular-nums'] },
  lead: { fontSize: 29, fontWeight: '800', color: colors.figure, fontVariant: ['tabular-nums'] },
  question: { fontSize: 22, lineHeight: 29, fontWeight: '700', color: colors.heading },
  greeting: { fontSize: 21, fontWeight: '800', color: colors.figure },
  value: { fontSize: 19, fontWeight: '700', color: colors.figure, fontVariant: ['tabular-nums'] },
  title: { fontSize: 17, fontWeight: '800', color: colors.control },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '700', color: colors.control },
  reading: { fontSize: 16, lineHeight: 24, color: colors.control },
  copy: { fontSize: 14, lineHeight: 20, color: colors.copy },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700', color: colors.control },
  subtitle: { fontSize: 13, lineHeight: 18, color: colors.copy },
  caption: { fontSize: 12, lineHeight: 17, color: colors.copy },
};

export const shadows = {
  dialog: '0 6px 12px #53587912',
  tabBar: '0 -4px 8px #00000040',
  centreTab: '0 4px 6px #0000004D',
};

export const hairline = { borderWidth: 1, borderColor: colors.hairline };
export const centred = { alignItems: 'center', justifyContent: 'center' };

/** A colour at 12% strength, as the ground of an icon in that colour. */
export const faint = (color) => `${color}1F`;
