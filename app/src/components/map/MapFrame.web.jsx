const STYLE = { width: "100%", height: "100%", border: 0, pointerEvents: "none" };

export function MapFrame({ html, title }) {
  return <iframe srcDoc={html} title={title} sandbox="allow-scripts" tabIndex={-1} aria-hidden style={STYLE} />;
}
