@tailwind base;
@tailwind components;

/* What react-native-web gives its View and Text, for components/plain.web.jsx. They come first, so that any class overrides them. */
.plain-view {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  position: relative;
  min-width: 0;
  min-height: 0;
  align-items: stretch;
}

.plain-text {
  position: relative;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

.plain-text .plain-text {
  display: inline;
}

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
