// Runs inside the map's frame, after Leaflet and protomaps-leaflet, and draws the scene that the page carries as a still picture.
/* global L, protomapsL */
const scene = JSON.parse(document.getElementById("scene").textContent);
const { colours, pin, you } = scene;
const centre = you ?? pin;

const PIN_SIZE = L.point(30, 40);
const PIN_SVG = `<svg viewBox="0 0 30 40"><path d="M15 39C9 30 2 24 2 15a13 13 0 0 1 26 0c0 9-7 15-13 24z"/><circle cx="15" cy="15" r="5"/></svg>`;
const MOST_PLACES = 4;
const LONGEST_PLACE_NAME = 30;

// Natural Earth's coast is up to a kilometre out. Near it the view stays wide, and land is drawn this far around the coast and each marked place.
const COAST_SLACK_M = 350;
const COAST_ZOOM = 13;
const COAST_NEAR_M = 4000;

for (const [name, colour] of Object.entries(colours)) document.body.style.setProperty(`--${name}`, colour);

const box = (left, top, right, bottom) => L.bounds([left, top], [right, bottom]);
const metresPerPixel = (map) => map.distance(map.containerPointToLatLng([0, 0]), map.containerPointToLatLng([1, 0]));

/** The closest zoom, from `closest` down to `widest`, at which a view of the centre also holds `point`. */
function zoomHolding(map, point, closest, widest) {
  const room = map
    .getSize()
    .divideBy(2)
    .subtract([32, point === pin ? PIN_SIZE.y : 20]);
  for (let zoom = closest; zoom > widest; zoom -= 1) {
    if (room.contains(map.project(point, zoom).subtract(map.project(centre, zoom)))) return zoom;
  }
  return widest;
}

/** Tells whether a label's box is wholly in view, and clear of the pin, the scale, the app's button and the boxes in `taken`. */
function freeSpace(map) {
  const { x: width, y: height } = map.getSize();
  const tip = map.latLngToContainerPoint(pin);
  const taken = [
    box(tip.x - PIN_SIZE.x / 2, tip.y - PIN_SIZE.y, tip.x + PIN_SIZE.x / 2, tip.y + 4),
    box(0, height - 28, 100, height),
    box(width - 56, 0, width, 56),
  ];
  if (you) taken.push(box(width / 2 - 12, height / 2 - 12, width / 2 + 12, height / 2 + 12));
  return { taken, holds: (label) => box(4, 4, width - 4, height - 4).contains(label) && !taken.some((other) => other.overlaps(label)) };
}

/** Names the streets that pass within `reach` pixels of the pin: each once, whole, and as near the middle as it fits. */
function streetNames(map, reach) {
  const font = "500 11px system-ui, sans-serif";
  const position = protomapsL.LineLabelPlacement.Center;
  const along = new protomapsL.LineLabelSymbolizer({ font, fill: colours.text, stroke: colours.street, width: 3, position, repeatDistance: 8 });
  const space = freeSpace(map);
  const origin = map.getPixelOrigin();
  // The renderer's boxes are twice as tall as the text.
  const isFree = ({ minX, minY, maxX, maxY }) => space.holds(box(minX - origin.x, minY - origin.y, maxX - origin.x, maxY - origin.y).pad(-0.3));
  const offCentre = ({ bboxes }) => {
    const { minX, minY } = bboxes[bboxes.length >> 1];
    return map.project(centre).distanceTo([minX, minY]);
  };
  const inReach = ([from, to]) => L.LineUtil.pointToSegmentDistance(map.project(pin), from, to) <= reach;
  return {
    place: (layout, runs, street) =>
      along
        .place(layout, runs.some(inReach) ? runs : [], street)
        ?.filter(({ bboxes }) => bboxes.every(isFree))
        .sort((a, b) => offCentre(a) - offCentre(b))
        .map((label) => ({ ...label, deduplicationDistance: 1000 })),
  };
}

function drawStreets(map, { tiles, zoom: dataZoom }) {
  map.setView(centre, zoomHolding(map, pin, 16, dataZoom));
  const shrink = 1.6 ** (map.getZoom() - 16);
  const stroke = (kind, color, width) => ({
    dataLayer: "streets",
    filter: (_zoom, street) => street.props.kind === kind,
    symbolizer: new protomapsL.LineSymbolizer({ color, width: width * shrink, lineCap: "round", lineJoin: "round" }),
  });
  // The layer takes any object with PMTiles' `getZxy`, so the tiles come from this page and not from the network.
  const getZxy = async (_zoom, x, y) => tiles[`${x}/${y}`] && { data: Uint8Array.from(atob(tiles[`${x}/${y}`]), (byte) => byte.charCodeAt(0)) };

  protomapsL
    .leafletLayer({
      url: { getZxy },
      maxDataZoom: dataZoom,
      levelDiff: 0,
      paintRules: [
        stroke("path", colours.line, 1),
        stroke("street", colours.line, 9),
        stroke("main", colours.ring, 12),
        stroke("street", colours.street, 6.5),
        stroke("main", colours.street, 10),
      ],
      // Earlier rules win the room, so the pin's own street is named first.
      labelRules: [12, 40, Infinity].map((reach) => ({ dataLayer: "names", symbolizer: streetNames(map, reach) })),
    })
    .addTo(map);
}

function addMark(map, point, className, label = document.createElement("span")) {
  return L.marker(point, {
    icon: L.divIcon({ className: `mark ${className}`, html: label, iconSize: [0, 0] }),
    interactive: false,
    keyboard: false,
  }).addTo(map);
}

/** Marks a place, with its name on the first side that has room. Tells whether any had. */
function addPlace(map, space, place, className) {
  const { x, y } = map.latLngToContainerPoint(place);
  const dot = box(x - 6, y - 6, x + 6, y + 6);
  const isCity = className === "landmark";
  // A city keeps its name even when the pin stands on its centre.
  if (isCity ? !map.getBounds().contains(place) : !space.holds(dot)) return false;

  const label = document.createElement("span");
  label.textContent = place.name;
  const mark = addMark(map, place, space.holds(dot) ? className : `${className} covered`, label);
  const { offsetWidth: width, offsetHeight: height } = label;
  const boxAt = ([left, top]) => box(x + left, y + top, x + left + width, y + top + height);
  const sides = (isCity ? [6, 20] : [6]).flatMap((gap) => [
    [gap, -height / 2],
    [-gap - width, -height / 2],
    [-width / 2, gap],
    [-width / 2, -gap - height],
  ]);
  const side = sides.find((corner) => space.holds(boxAt(corner)));
  if (!side) {
    mark.remove();
    return false;
  }
  Object.assign(label.style, { left: `${side[0]}px`, top: `${side[1]}px` });
  space.taken.push(dot.pad(0.5), boxAt(side).pad(0.1));
  return true;
}

/** Rounds a ring by cutting each corner, so that the coarse coast reads as a sketch. */
const softened = (ring) =>
  ring.flatMap((from, index) => {
    const to = ring[(index + 1) % ring.length];
    return [0.2, 0.8].map((share) => from.map((value, axis) => value + (to[axis] - value) * share));
  });

function drawLand(map, land, venues) {
  const ground = { color: colours.land, fillOpacity: 1, interactive: false };
  L.polygon(land.map(softened).map(softened), { ...ground, smoothFactor: 0, weight: Math.max(1, (2 * COAST_SLACK_M) / metresPerPixel(map)) }).addTo(
    map,
  );
  for (const venue of venues) L.circle(venue, { ...ground, stroke: false, radius: COAST_SLACK_M }).addTo(map);
}

/** Rings around the pin, one scale bar apart, from which the distance to each place can be read. */
function drawRings(map, stepMetres) {
  const ring = { color: colours.ring, weight: 1, dashArray: "2 5", fill: false, interactive: false };
  for (let step = 1; step <= 6; step += 1) L.circle(pin, { ...ring, radius: step * stepMetres }).addTo(map);
}

function drawOverview(map, scale, { land, landmarks, places }) {
  const distanceTo = (point) => L.latLng(centre).distanceTo(point);
  const byCoast = land.some((ring) => ring.some((point) => distanceTo(point) < COAST_NEAR_M));
  const [cityCentre] = [...landmarks].sort((a, b) => distanceTo(a) - distanceTo(b));
  map.getContainer().classList.add("overview");
  map.setView(centre, zoomHolding(map, you ? pin : cityCentre, byCoast ? COAST_ZOOM : 14, 7));

  const space = freeSpace(map);
  for (const landmark of landmarks) addPlace(map, space, landmark, "landmark");
  const marked = [];
  for (const place of places.filter(({ name }) => name.length <= LONGEST_PLACE_NAME)) {
    if (marked.length < MOST_PLACES && addPlace(map, space, place, "place")) marked.push(place);
  }

  drawLand(map, land, [pin, ...marked]);
  drawRings(map, scale.getContainer().firstChild.offsetWidth * metresPerPixel(map));
}

let current;

function draw() {
  // A frame on a screen that is out of sight has no size. It is drawn when it gets one.
  if (window.innerWidth === 0 || window.innerHeight === 0) return;
  current?.remove();
  const map = (current = L.map("map", { attributionControl: false, zoomControl: false, keyboard: false, fadeAnimation: false, trackResize: false }));
  const scale = L.control.scale({ imperial: false, maxWidth: 80 }).addTo(map);
  if (scene.streets) drawStreets(map, scene.streets);
  else drawOverview(map, scale, scene.overview);

  if (you) addMark(map, you, "you");
  const icon = L.divIcon({ className: "pin", html: PIN_SVG, iconSize: PIN_SIZE, iconAnchor: [PIN_SIZE.x / 2, PIN_SIZE.y - 1] });
  L.marker(pin, { icon, interactive: false, keyboard: false, zIndexOffset: 1000 }).addTo(map);
}

new ResizeObserver(draw).observe(document.body);
