@tailwind base;
@tailwind components;
@tailwind utilities;

/* A swipe or a pull belongs to the app, and not to the browser's own Back and reload gestures. */
html,
body {
  overscroll-behavior: none;
}
