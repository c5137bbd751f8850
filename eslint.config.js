import js from "@eslint/js";
import imports from "eslint-plugin-import";
import react from "eslint-plugin-react";
import hooks from "eslint-plugin-react-hooks";
import globals from "globals";
import { layerRules } from "./scripts/lint/layers.js";
import { sensorRules } from "./scripts/lint/sensors.js";

export default [
  { ignores: ["**/dist/", "**/.expo/", "**/.data/", "**/coverage/"] },
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    plugins: { import: imports },
    settings: {
      "import/extensions": [".js", ".jsx"],
      "import/ignore": ["node_modules"],
    },
    rules: {
      eqeqeq: "error",
      "prefer-const": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-duplicates": "error",
    },
  },
  {
    files: ["app/**/*.{js,jsx}"],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } }, globals: { ...globals.browser, __DEV__: "readonly" } },
    plugins: { react, "react-hooks": hooks },
    settings: {
      react: { version: "19" },
      "import/resolver": { alias: { map: [["@", `${import.meta.dirname}/app/src`]], extensions: [".js", ".jsx", ".json"] } },
    },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs["jsx-runtime"].rules,
      ...hooks.configs.recommended.rules,
      "react/prop-types": "off",
    },
  },
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  { files: ["**/test/**", "**/*.test.{js,jsx}", "e2e/**"], languageOptions: { globals: globals.jest } },
  ...layerRules,
  ...sensorRules,
];
