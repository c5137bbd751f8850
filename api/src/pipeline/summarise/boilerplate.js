// Tells what an event is from how to attend it. The detail screen and the source link already give the second.

const anyOf = (patterns) => new RegExp(`(?<![\\p{L}\\d])(?:${patterns.join("|")})(?![\\p{L}\\d])`, "iu");

const BOOKING = [
  "prenot(?:a|are|arsi|ate|ando|azion[ei]|abil[ei])",
  "prevendit[ae]",
  "bigliett(?:o|i|eria|erie)",
  "abbonament[oi]",
  "iscri(?:zion[ei]|versi|viti|vetevi)",
  "registra(?:rsi|ti)|registrazione (?:obbligatoria|online|gratuita)|previa registrazione",
  "esaurimento",
  "posti (?:sono )?(?:limitati|disponibili)",
  "numero (?:massimo|minimo|chiuso|limitato)",
  "tesser(?:a|amento|ati)",
  "card cultura",
  "book(?:ing|ings| (?:now|your|online|here|a place|in advance))",
  "reservations?|registration|sign up|tickets?|box office|limited (?:seats|places)",
];

const PRICE = [
  "ingress[oi] (?:\\p{L}+ ){0,3}(?:liber[oi]|gratuit[oi]|gratis|riservat[oi]|a pagamento|unico|consentito)",
  "(?:partecipazione|accesso|entrata|(?:evento|attività|iniziativa|visita) è|(?:partecipazione|accesso|entrata) (?:è|sarà)) (?:liber[oa]|gratuit[oa]|a pagamento)",
  "offerta libera|prezzo (?:speciale|ridotto|scontato)|scont[oi]|sono gratuit[ie]",
  "quota (?:di partecipazione|associativa)",
  "(?:costo|costi|prezzo|prezzi|tariffe|intero|ridotto|contributo) ?:",
  "\\d{1,4} ?euro|euro \\d{1,4}",
  "(?:admission|entry|entrance) (?:is )?free|free (?:admission|entry|entrance|of charge)|\\d{1,4} euros",
];

const CONTACT = [
  "info|(?:per|maggiori|ulteriori|tutte le) (?:informazioni|dettagli)|informazioni(?= ?:| e )|contatt(?:i(?= ?:)|are|aci|ateci)",
  "tel|cell|whatsapp|e-?mail|mail|telefon(?:are|ando)|scriv(?:ere|endo|ete|i) a(?:ll['’]indirizzo)?|al numero",
  "clicca(?:re|ndo)?|(?:questo|seguente) link|link(?= ?:| in bio)|sito (?:web|ufficiale|internet)|(?:sul|dal|consulta(?:re)? il|visita(?:re)? il) sito(?! archeologico)|newsletter|seguici|programma completo",
  "more (?:information|details)|further (?:information|details)|contact us|click|website|follow us",
];

const LOGISTICS = [
  "apertura (?:porte|cancelli)|inizio (?:evento|concerto|spettacolo|live)|orari(?:o)?(?= ?:| di apertura| di inizio)|(?:punto di |luogo di )?ritrovo",
  "(?:luogo|dove|quando|durata|data|ora)(?= ?:)",
  "in caso di (?:maltempo|pioggia)|si (?:consiglia|raccomanda|prega)|come (?:arrivare|raggiungerci)",
  "con il (?:patrocinio|sostegno|contributo) (?:di|del|della|dei)|ringraziamo|si ringrazia(?:no)?|patto di collaborazione|fa parte di bologna estate|(?:foto|photo|ph|credits?)(?= ?:)",
  "doors open|opening hours|meeting point|in case of (?:rain|bad weather)",
];

const PHRASES = anyOf([...BOOKING, ...PRICE, ...CONTACT, ...LOGISTICS]);

/** Whether the text holds a web or e-mail address. */
export const hasAddress = (text) => /https?:\/\/|www\.|\w@\w|\w\.(?:it|com|org|net|eu)\b/.test(text);

export const isBoilerplate = (sentence) => sentence.includes("€") || hasAddress(sentence) || PHRASES.test(sentence);
