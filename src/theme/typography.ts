/** Text styles. The family selects the weight, because Android ignores `fontWeight` on loaded fonts. */

export const FONT_FAMILIES = {
  regular: 'BIZUDPGothic_400Regular',
  bold: 'BIZUDPGothic_700Bold',
  italic: 'NotoSans_400Regular_Italic',
} as const;

const { regular, bold, italic } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 30 },
  header: { fontFamily: bold, fontSize: 20, lineHeight: 28 },
  section: { fontFamily: bold, fontSize: 18, lineHeight: 25 },
  rowTitle: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  scientific: { fontFamily: italic, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 17 },
  tab: { fontFamily: bold, fontSize: 11, lineHeight: 15 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
