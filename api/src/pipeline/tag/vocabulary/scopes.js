// Phrases that change what their neighbours mean. A scope multiplies the cues that begin within `after` words after it, or end within
// `before` words before it, in the same sentence unless it runs `acrossSentences`. `only` and `spares` name groups of tags.
export const SCOPES = [
  {
    // "Non è un concerto", "senza DJ set", "non adatto ai bambini".
    phrases: `non, senza, niente, nessun(o|a|), no, not, without, vietat(o|a), sconsigliat(o|a), unsuitable, invece (di|del|della), anziche,
      kein(e|), nicht, isn t`,
    after: 4,
    endsAtComma: true,
    factor: 0,
  },
  {
    phrases: `non (sono |e |)(ammess(i|e|o)|previst(o|a|i|e)), esclus(i|e), not (allowed|admitted|included)`,
    before: 1,
    after: 3,
    endsAtComma: true,
    factor: 0,
  },
  {
    // The hall that is used if it rains is not where the event is meant to be.
    phrases: `in caso di (pioggia|maltempo|brutto tempo|cattivo tempo), in case of (rain|bad weather), se piove`,
    after: 16,
    factor: 0,
  },
  {
    // A child's ticket does not make an event for children.
    phrases: `ridott(o|i), gratis, gratuit(o|a) (fino|sotto), euro, intero, quota, tariff(a|e), sconto, free for, ricavato, devolut(o|i),
      a (favore|sostegno)`,
    before: 2,
    after: 7,
    endsAtComma: true,
    only: ["audience"],
    factor: 0.15,
  },
  { phrases: `euro`, after: 5, only: ["audience"], factor: 0.1 },
  { phrases: `ingresso (gratuito|libero|omaggio)`, after: 1, endsAtComma: true, only: ["audience"], factor: 0.1 },
  { phrases: `ridott(o|i), intero, riduzion(e|i)`, after: 30, acrossSentences: true, only: ["audience"], factor: 0.05 },
  { phrases: `(solo|soli) adulti, per (soli |)(insegnanti|docenti|educatori|adolescenti)`, before: 6, after: 6, only: ["audience"], factor: 0.15 },
  { phrases: `anche, in presenza e, prenotazion(e|i), iscrizion(e|i), biglietti, also`, after: 3, only: ["audience"], factor: 0.4 },
  {
    // What comes before or after is not the event.
    phrases: `a seguire, al termine, prima (dello|del|della) (spettacolo|concerto|proiezione), inoltre, (eventi|attivita|iniziative) collaterali,
      si affiancano, followed by`,
    after: 5,
    spares: ["audience", "outdoors"],
    factor: 0.5,
  },
  { phrases: `per le (scuole|scolaresche), su richiesta`, before: 2, endsAtComma: true, spares: ["audience"], factor: 0.4 },
  {
    // Who runs an event says little about it: "a cura del Coro Alpino" may be a dinner.
    phrases: `a cura (di|del|della|dell), in collaborazione con, (organizzat|promoss)(o|a|i|e) (da|dal|dalla|dall),
      con il (patrocinio|sostegno|contributo), organised by, in partnership with, associazione, fondazione, dipartimento`,
    after: 6,
    endsAtComma: true,
    factor: 0.35,
  },
  { phrases: `via, viale, piazza, piazzale, largo, vicolo, corso`, after: 2, endsAtComma: true, spares: ["outdoors", "audience"], factor: 0.1 },
  {
    // A drama class is no play.
    phrases: `(laboratorio|laboratori|corso|corsi|lezione|lezioni|workshop|scuola|scuole|stage|masterclass) di`,
    after: 2,
    endsAtComma: true,
    spares: ["workshop", "sport", "audience", "outdoors"],
    factor: 0.15,
  },
  {
    // Nor is a book about jazz a concert.
    phrases: `storia (del|della|dell|dei|delle|degli),
      (libro|conferenza|incontro|convegno|documentario|film|mostra|racconto) (su|sul|sulla|sull|sui|sulle), sul tema,
      (nel|sul|al) mondo (del|della|dei), parl(a|era|eremo) (di|del|della), tratto (da|dal|dall|dalla), (conclusiv|final)(o|a|e) del,
      ispirat(o|a) (a|al|alla|all), in occasione (della|del|dell), nell ambito (della|del|dell|di), (collegat|legat)(o|a) (alla|al), history of,
      about, based on`,
    after: 2,
    spares: ["talk", "audience"],
    endsAtComma: true,
    factor: 0.3,
  },
];

/** Phrases that hold an event word, or a word of negation, and mean something else. */
export const FALSE_FRIENDS = `non (solo|soltanto|perdere|perdete|perderti|mancare|mancate|manchera|mancheranno|poteva mancare|puo mancare),
  not (only|just|to be missed), senza (tempo|confini|frontiere|fine|dubbio|barriere|eta|sosta|prenotazione|parole), no (profit|stop),
  non (stop|profit), (si|ci|che|lo) mostra, mostra (come|che|quanto), mette(re|) in mostra,
  (nel|in|nell|del) corso (di|della|del|dell|dei|delle|degli|), corso di (laurea|studi), corso d acqua, colonna sonora, mercato del lavoro,
  punto d(i|) incontro, luogo d(i|) incontro, (l|dall|dell) incontro tra, chiave di lettura, banda larga, metal detector, grand tour,
  (laboratorio|lab) orchestrale, partita iva, tropical balera, corte isolani, gran tour, divina commedia, pop up, pop art, sagra della primavera,
  film commission, pausa pranzo, dopo (cena|pranzo), ultima cena, a piedi nudi, di concerto con, laboratorio (di |)san filippo neri,
  teatro laboratorio, in coro, parco giochi, giochi (olimpici|di luce|di parole|d acqua), (mettersi|mette|messa) in gioco, (in|la) nostra compagnia,
  in compagnia, libro di testo, visita il sito, biglietto da visita, conferenza stampa, (da|dei|delle) bambin(i|e), menu (bimbi|bambini),
  (realizzat|disegnat)(i|e) da(i|gli) (bambini|alunni), scena (musicale|italiana|internazionale|indipendente|artistica)`;
