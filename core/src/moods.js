/** A Mood is an atmosphere that the user asks for. It describes the event, never the person. The order is fixed. */
export const MOODS = [
  {
    id: "lively-room",
    label_it: "Sala piena di energia",
    label_en: "A lively room",
    description_it: "Volume alto e tanta gente: concerti da stare in piedi, DJ set, feste, comici sul palco.",
    description_en: "Volume up and a full house: standing gigs, DJ sets, parties, comedians on stage.",
  },
  {
    id: "slow-walk",
    label_it: "Passeggiata lenta",
    label_en: "A slow walk",
    description_it: "Si va a piedi, senza fretta: visite guidate, itinerari, un giro tra le bancarelle.",
    description_en: "On foot, with no rush: guided visits, trails, a wander among the stalls.",
  },
  {
    id: "easy-to-talk",
    label_it: "Due chiacchiere",
    label_en: "Easy to talk",
    description_it: "C'è spazio per parlarsi: aperitivi, assaggi, tavolate, gruppi di lettura, giochi da tavolo.",
    description_en: "Room for a conversation: aperitivo, tastings, long tables, book clubs, board games.",
  },
  {
    id: "open-air",
    label_it: "All'aria aperta",
    label_en: "In the open air",
    description_it: "Sotto il cielo: in un parco, in piazza, in un cortile o sui colli.",
    description_en: "Under the sky: in a park, on a square, in a courtyard or up in the hills.",
  },
  {
    id: "lights-down",
    label_it: "Luci basse",
    label_en: "Lights down",
    description_it: "Si prende posto e comincia lo spettacolo: teatro, film, danza, opera, circo.",
    description_en: "Take a seat and the show begins: plays, films, dance, opera, circus.",
  },
  {
    id: "close-listening",
    label_it: "In ascolto",
    label_en: "Close listening",
    description_it: "Silenzio in sala, parla la musica: classica, jazz, cori, set acustici, poesia.",
    description_en: "The room goes silent for the sound: classical, jazz, choirs, acoustic sets, poetry.",
  },
  {
    id: "quiet-corner",
    label_it: "Angolo tranquillo",
    label_en: "A quiet corner",
    description_it: "Poco rumore e nessun orologio: mostre, musei, biblioteche, yoga.",
    description_en: "Little noise and no clock to follow: exhibitions, museums, libraries, yoga.",
  },
  {
    id: "food-for-thought",
    label_it: "Spunti e idee",
    label_en: "Food for thought",
    description_it: "Qualcosa su cui ragionare tornando a casa: incontri, libri, lezioni, dibattiti.",
    description_en: "Something to think over on the way home: talks, books, lectures, debates.",
  },
  {
    id: "hands-on",
    label_it: "Mani in pasta",
    label_en: "Hands-on",
    description_it: "Qui si partecipa: laboratori, corsi, jam, giochi, sport.",
    description_en: "Here you join in: workshops, classes, jams, games, sport.",
  },
  {
    id: "with-kids",
    label_it: "A misura di bambino",
    label_en: "Made for children",
    description_it: "Pensato per chi ha fino a 12 anni circa, e per chi li accompagna.",
    description_en: "Designed for ages up to about 12, and for whoever brings them.",
  },
];

export const MOOD_IDS = MOODS.map((mood) => mood.id);

/** An event is listed under a Mood from this score up. */
export const MOOD_THRESHOLD = 0.3;

export const moodById = (id) => MOODS.find((mood) => mood.id === id);

/** The ids of the Moods that an event is listed under, strongest first. */
export const listedMoods = (scores) => MOOD_IDS.filter((id) => scores[id] >= MOOD_THRESHOLD).sort((a, b) => scores[b] - scores[a]);
