// What the icons get in place of react-native-svg in a browser, which draws these elements by itself.
export const [Svg, Circle, Ellipse, Line, Path, Polygon, Polyline, Rect] = [
  "svg",
  "circle",
  "ellipse",
  "line",
  "path",
  "polygon",
  "polyline",
  "rect",
];
