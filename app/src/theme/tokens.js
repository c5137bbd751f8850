// Every value of the look. Tailwind's classes are made from these: `colors.onBand` is `text-on-band`.
export const colors = {
  band: "#3D6874",
  bandDeep: "#134449",
  bandLine: "#84BECD",
  onBand: "#FAFDFD",
  weekend: "#FCE9B0",
  heading: "#134449",
  title: "#28464D",
  body: "#4A5D5F",
  link: "#006386",
  page: "#F0F7F9",
  card: "#FFFFFF",
  rail: "#E5F6FC",
  notice: "#CCEDF9",
  outline: "#84BECD",
  outlineSoft: "#C1DFE6",
  divider: "#C7DDDE",
  success: "#DDF3E3",
  onSuccess: "#224E2D",
  error: "#F9DCD7",
  onError: "#5A2017",
  warning: "#FCEBD9",
  onWarning: "#5C3A12",
  red: "#B8321F",
  news: "#FF7A66",
  scrim: "#0B2A2E99",
};

export const moodPastels = {
  "lively-room": "#F9CFE5",
  "slow-walk": "#FCE3C8",
  "easy-to-talk": "#F8D0CA",
  "open-air": "#C9ECD2",
  "lights-down": "#D5D6F5",
  "close-listening": "#ECDEF0",
  "quiet-corner": "#BFEAEA",
  "food-for-thought": "#F9E7B4",
  "hands-on": "#E2ECB9",
  "with-kids": "#C9E3FB",
};

export const fonts = { regular: "SourceSans3_400Regular", semibold: "SourceSans3_600SemiBold", bold: "SourceSans3_700Bold" };

/** Size and line height. */
export const typeScale = { "2xl": [24, 32], xl: [20, 28], lg: [18, 24], base: [16, 24], sm: [14, 20], xs: [12, 16] };

export const radii = { badge: 8, chip: 12, card: 16, button: 20 };

export const layout = { gutter: 16, column: 560, tabBarHeight: 64, tabBarMargin: 10 };

/** Smooth corners on iOS. */
export const smooth = { borderCurve: "continuous" };

/** For a browser: a sideways drag here is the app's swipe. Taken for a scroll, its moves come late and spill into the next swipe. */
export const swipeable = { touchAction: "pan-y pinch-zoom" };

export const floating = { boxShadow: "0 8px 20px rgba(11, 42, 46, 0.22)" };
