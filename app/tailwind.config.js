const { colors, fonts, radii, typeScale } = require("./src/theme/tokens");

const mapValues = (object, change) => Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));
const kebabKeys = (object) => Object.fromEntries(Object.entries(object).map(([key, value]) => [key.replace(/[A-Z]/g, "-$&").toLowerCase(), value]));
const steps = [0.5, 1.5, 2.5, ...Array.from({ length: 97 }, (_, step) => step)];

// Type is in rem, so that it follows the browser's text size. Space is in px, so that large text has room.
module.exports = {
  content: ["./src/**/*.{js,jsx}"],
  presets: [require("nativewind/preset")],
  theme: {
    colors: { transparent: "transparent", ...kebabKeys(colors) },
    spacing: { px: "1px", ...Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])) },
    fontFamily: fonts,
    fontWeight: {},
    fontSize: mapValues(typeScale, ([size, line]) => [`${size / 16}rem`, `${line / 16}rem`]),
    borderRadius: mapValues({ ...radii, none: 0, full: 9999 }, (radius) => `${radius}px`),
  },
};
