// Films, shows and talks.

export const noir = {
  key: "noir",
  title: "Ultimo spettacolo: un film noir restaurato",
  category: "cinema",
  place: "cinema",
  from: "22:15",
  to: "00:00",
  description:
    "La proiezione di un film noir degli anni Quaranta, in copia restaurata e in lingua originale con sottotitoli. Il titolo resta segreto finché in sala non si spengono le luci: si sa soltanto che ci sono un porto, molta pioggia e un testimone che mente.",
  description_en:
    "A screening of a 1940s film noir, in a restored print and in its original language with subtitles. The title stays secret until the lights go down: all that is known is that it has a harbour, a lot of rain and a witness who lies.",
  summary: {
    it: "Un noir degli anni Quaranta, restaurato e sottotitolato. Il titolo si scopre solo in sala.",
    en: "A 1940s noir, restored and subtitled. You learn the title only once you are seated.",
  },
};

export const lastTrain = {
  key: "last-train",
  title: "L'ultimo treno, atto unico",
  category: "theatre",
  place: "theatre",
  from: "22:30",
  to: "00:00",
  description:
    "Due sconosciuti perdono l'ultimo treno e passano la notte nella sala d'attesa di una stazione di provincia. Uno spettacolo di teatro per due attori, una panchina e un altoparlante che sembra sapere troppe cose. Va in scena in italiano, senza intervallo.",
  description_en:
    "Two strangers miss the last train and spend the night in the waiting room of a country station. It is a play for two actors, a bench and a loudspeaker that seems to know too much. It is performed in Italian, with no interval.",
  summary: {
    it: "Atto unico per due attori bloccati di notte in una stazione di provincia. In italiano, senza intervallo.",
    en: "A one-act play for two actors stranded overnight in a country station. In Italian, with no interval.",
  },
};

export const shorts = {
  key: "shorts",
  title: "Corti da tutto il mondo",
  category: "cinema",
  place: "palace",
  from: "22:00",
  to: "00:00",
  description:
    "Otto cortometraggi da cinque continenti in una sola proiezione. Nessun film supera il quarto d'ora, e si passa dalla commedia alla fantascienza al racconto senza parole. Tutti sono in lingua originale con sottotitoli; all'uscita dal cinema si vota il preferito.",
  description_en:
    "Eight short films from five continents in one screening. None runs over a quarter of an hour, and they range from comedy to science fiction to stories without words. All are in their original language with subtitles, and you vote for a favourite on the way out.",
  summary: {
    it: "Otto cortometraggi sottotitolati da cinque continenti, con il voto del pubblico alla fine.",
    en: "Eight subtitled short films from five continents, with an audience vote at the end.",
  },
};

export const midnightFilm = {
  key: "midnight-film",
  title: "Cinema di mezzanotte: fantascienza d'epoca",
  category: "cinema",
  place: "cinema",
  from: "00:15",
  to: "02:00",
  description:
    "Dischi volanti appesi a un filo e mostri di gommapiuma tornano sul grande schermo. La proiezione notturna propone un film di fantascienza degli anni Cinquanta in pellicola, preceduto dai trailer dell'epoca. La versione è quella originale, con sottotitoli in italiano.",
  description_en:
    "Flying saucers on strings and foam-rubber monsters return to the big screen. This late screening shows a 1950s science-fiction film from a print, after trailers of the period. It is the original version, with Italian subtitles.",
  summary: {
    it: "Un film di fantascienza degli anni Cinquanta in pellicola, a notte fonda e con i trailer dell'epoca.",
    en: "A 1950s science-fiction film from a print, late at night and with trailers of the period.",
  },
};

export const standUp = {
  key: "stand-up",
  title: "Stand-up comedy a microfono aperto",
  category: "theatre",
  place: "oratory",
  from: "20:45",
  to: "22:15",
  description:
    "Dieci comici hanno sette minuti ciascuno per provare battute mai dette in pubblico. È una serata di stand-up comedy veloce e rumorosa, in cui la platea decide con gli applausi chi torna sul palco per il bis. I monologhi sono in italiano e pensati per adulti.",
  description_en:
    "Ten comedians get seven minutes each to try jokes never told in public. It is a fast, noisy night of stand-up comedy, where applause decides who comes back for an encore. The sets are in Italian and meant for adults.",
  summary: {
    it: "Dieci comici provano battute nuove, sette minuti a testa; gli applausi scelgono il bis. Per adulti.",
    en: "Ten comedians try new jokes, seven minutes each, and applause picks the encore. In Italian, for adults.",
  },
};

export const darkSky = {
  key: "dark-sky",
  title: "Perché la notte è buia? Conferenza di astronomia",
  category: "talk",
  place: "university",
  from: "22:30",
  to: "00:00",
  description:
    "Se le stelle sono così tante, perché il cielo non è tutto luminoso? La conferenza parte da questa vecchia domanda per arrivare all'età dell'universo e alla sua espansione. È una lezione di divulgazione senza formule, e l'ultima mezz'ora è riservata al dibattito.",
  description_en:
    "If there are so many stars, why is the whole sky not bright? This lecture starts from that old question and arrives at the age of the universe and its expansion. It is popular science with no equations, and the last half hour is kept for discussion.",
  summary: {
    it: "Una conferenza senza formule spiega che cosa rivela il buio del cielo sull'età dell'universo. Segue dibattito.",
    en: "A lecture with no equations explains what the dark sky reveals about the age of the universe. Discussion follows.",
  },
};

export const maps = {
  key: "maps",
  title: "Le mappe mentono: incontro sulla cartografia",
  category: "talk",
  place: "library",
  from: "22:15",
  to: "00:00",
  description:
    "Ogni mappa sceglie che cosa ingrandire e che cosa tacere. L'incontro mette a confronto dieci carte, dai portolani medievali al navigatore del telefono, per capire chi le ha disegnate e a quale scopo. Dopo la conferenza c'è tempo per le domande e il dibattito.",
  description_en:
    "Every map chooses what to enlarge and what to leave out. This talk compares ten of them, from medieval sea charts to the navigator on a phone, to see who drew them and why. After the lecture there is time for questions and debate.",
  summary: {
    it: "Dieci mappe, dal Medioevo al telefono, per capire che cosa mostrano, che cosa tacciono e perché.",
    en: "Ten maps, from the Middle Ages to the phone, and what each one shows, what it hides and why.",
  },
};

export const translation = {
  key: "translation",
  title: "Come si traduce un romanzo",
  category: "talk",
  place: "library",
  from: "17:30",
  to: "19:00",
  description:
    "Un incontro sul mestiere di tradurre libri, costruito intorno a una sola pagina e a tre sue versioni italiane. Riga dopo riga si discute che cosa si perde, che cosa si guadagna e perché le traduzioni invecchiano. La lezione non richiede di conoscere altre lingue.",
  description_en:
    "A talk on the craft of translating books, built around one page and three Italian versions of it. Line by line it asks what is lost, what is gained and why translations age. You need no other language to follow it.",
  summary: {
    it: "Tre versioni italiane della stessa pagina mostrano le scelte di chi traduce un romanzo.",
    en: "Three Italian versions of the same page show the choices that a novel's translator makes.",
  },
};
