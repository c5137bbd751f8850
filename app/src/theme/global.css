@tailwind base;
@tailwind components;
@tailwind utilities;

/* A swipe or a pull belongs to the app, and not to the browser's own Back and reload gestures. */
html,
body {
  overscroll-behavior: none;
}

/* As on a phone, an icon keeps its size when the text beside it is long. */
svg {
  flex-shrink: 0;
}
