export default {
  it: {
    example: "Ad esempio: jazz all'aperto",
    intro: "Cerca un titolo, un luogo o un tipo di evento",
    privacy: "La ricerca vale per la città e il giorno scelti. Quello che scrivi non viene memorizzato.",
    groups: { all: "Con tutte le parole", some: "Con alcune parole", near: "Con parole scritte in modo simile" },
    matched: "Trovato per: {{words}}",
    empty: "Nessun evento con queste parole",
    emptyHint: "Prova altre parole o un altro giorno, oppure scegli un Mood.",
  },
  en: {
    example: "For example: outdoor jazz",
    intro: "Search for a title, a venue or a kind of event",
    privacy: "Your words are matched against the events of the chosen city and day, and are never stored.",
    groups: { all: "With all your words", some: "With some of your words", near: "With a near spelling" },
    matched: "Matched: {{words}}",
    empty: "No events match these words",
    emptyHint: "Try other words or another day, or pick a Mood.",
  },
};
