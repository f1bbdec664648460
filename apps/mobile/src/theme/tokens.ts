export const lightColors = {
  header: "#12302B",
  onHeader: "#FFFFFF",
  onHeaderMuted: "#A9C2BB",
  headerField: "#294641",
  background: "#F3F5F4",
  surface: "#FFFFFF",
  surfaceVariant: "#EEF1F0",
  outline: "#E1E6E4",
  onSurface: "#14201D",
  onSurfaceVariant: "#42504C",
  onSurfaceMuted: "#5F6D69",
  primary: "#0A755E",
  onPrimary: "#FFFFFF",
  primaryContainer: "#E2F4EE",
  warning: "#8A4B00",
  warningContainer: "#FFF6E2",
  warningOutline: "#F1D9A6",
  badge: "#FFB833",
  onBadge: "#3A2300",
  privateTime: "#564FC4",
  privateTimeContainer: "#EEEDFB",
  error: "#BE2A2A",
  errorContainer: "#FDEEEE",
  shadow: "#0B141240",
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  header: "#0B1412",
  onHeader: "#F1F6F4",
  onHeaderMuted: "#97ABA5",
  headerField: "#1D2927",
  background: "#0F1614",
  surface: "#18201E",
  surfaceVariant: "#232D2A",
  outline: "#2A3532",
  onSurface: "#E8EEEC",
  onSurfaceVariant: "#BCC8C4",
  onSurfaceMuted: "#93A19C",
  primary: "#4FD0AC",
  onPrimary: "#05231B",
  primaryContainer: "#15372F",
  warning: "#F6C76E",
  warningContainer: "#2B2413",
  warningOutline: "#4C3E1B",
  badge: "#FFB833",
  onBadge: "#3A2300",
  privateTime: "#B1ACF7",
  privateTimeContainer: "#262447",
  error: "#FF9A93",
  errorContainer: "#3A1B1A",
  shadow: "#00000066",
};

export const lightAccents = {
  green: { foreground: "#17643F", background: "#DFF3E6" },
  blue: { foreground: "#1B579E", background: "#E1EDFB" },
  violet: { foreground: "#6440B0", background: "#EDE6FA" },
  pink: { foreground: "#A12C62", background: "#FCE5EF" },
  red: { foreground: "#A8291F", background: "#FDE6E3" },
  orange: { foreground: "#934508", background: "#FDEAD7" },
  teal: { foreground: "#0D6370", background: "#DCF2F5" },
  slate: { foreground: "#44525F", background: "#E7EBEF" },
};

export const darkAccents: typeof lightAccents = {
  green: { foreground: "#8ADDB0", background: "#183527" },
  blue: { foreground: "#98C4F7", background: "#182D47" },
  violet: { foreground: "#C6B0F5", background: "#2D2347" },
  pink: { foreground: "#F5A3C6", background: "#421D2E" },
  red: { foreground: "#FAA59D", background: "#431E1B" },
  orange: { foreground: "#F7B77E", background: "#402913" },
  teal: { foreground: "#82D6E2", background: "#133339" },
  slate: { foreground: "#B9C5D1", background: "#28313A" },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { chip: 6, avatar: 10, control: 12, card: 14, sheet: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** The text scale limit where text cannot wrap or scroll, such as in a header. */
export const COMPACT_FONT_SCALE = 1.3;

// Each weight is its own family, because Android does not select a loaded font by `fontWeight`.
export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
  headline: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.bold, letterSpacing: -0.4 },
  title: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.semibold, letterSpacing: -0.2 },
  bodyLarge: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular },
  body: { fontSize: 15, lineHeight: 21, fontFamily: fontFamilies.regular },
  bodySmall: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.semibold },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium },
};
