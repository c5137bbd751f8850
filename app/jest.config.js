const TRANSFORMED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@flyerhq",
  "@gorhom",
  "nativewind",
];

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/test"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/phone.js"],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join("|")})`, "/node_modules/react-native-reanimated/plugin/"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^lucide-react-native/icons/(.*)$": "<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    "\\.css$": "<rootDir>/test/support/stylesheet.js",
  },
};
