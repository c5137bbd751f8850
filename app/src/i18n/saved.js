export default {
  it: {
    upcoming: "In arrivo",
    past: "Passati",
    empty: "Ancora niente di salvato",
    emptyHint: "Tocca il cuore su un evento per ritrovarlo qui, anche offline.",
    discover: "Scopri gli eventi",
    stale: "Questo è l'elenco conservato sul dispositivo.",
    remove: "Rimuovi",
    removed: "Rimosso dai salvati",
    undo: "Annulla",
  },
  en: {
    upcoming: "Upcoming",
    past: "Past",
    empty: "Nothing saved yet",
    emptyHint: "Tap the heart on an event to find it here, even offline.",
    discover: "Discover events",
    stale: "This is the list kept on this device.",
    remove: "Unsave",
    removed: "Removed from Saved",
    undo: "Undo",
  },
};
