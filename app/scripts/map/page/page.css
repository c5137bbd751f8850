html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#map {
  background: var(--land);
  color: var(--text);
  font-family: system-ui, sans-serif;
}

#map.overview {
  background: var(--water);
}

.pin svg {
  fill: var(--pin);
  stroke: var(--street);
  stroke-width: 2;
}

.pin circle {
  fill: var(--street);
  stroke: none;
}

.mark::before {
  content: "";
  position: absolute;
  box-sizing: border-box;
  inset: -4px;
  width: 8px;
  height: 8px;
  border: 2px solid var(--pin);
  border-radius: 50%;
  background: var(--street);
}

.mark.landmark::before {
  border-radius: 2px;
  background: var(--pin);
}

.mark.covered::before {
  content: none;
}

.mark.you::before {
  inset: -9px;
  width: 18px;
  height: 18px;
  border: 3px solid var(--street);
  background: var(--you);
  box-shadow: 0 0 0 8px color-mix(in srgb, var(--you) 20%, transparent);
}

.mark span {
  position: absolute;
  padding: 0 2px;
  font-size: 11px;
  line-height: 16px;
  white-space: nowrap;
  text-shadow:
    0 0 2px var(--land),
    0 0 2px var(--land),
    0 0 2px var(--land);
}

.mark.landmark span {
  color: var(--heading);
  font-size: 12px;
  font-weight: 700;
}

#map .leaflet-control-scale-line {
  border: solid var(--text);
  border-width: 0 1px 1px;
  background: color-mix(in srgb, var(--land) 80%, transparent);
  color: var(--text);
  font-size: 11px;
  text-shadow: none;
}
