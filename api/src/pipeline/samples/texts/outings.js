// Walks, markets, tables and workshops.

export const porticoes = {
  key: "porticoes",
  title: "Portici di notte: passeggiata guidata",
  category: "tour",
  place: "towers",
  from: "22:15",
  to: "00:00",
  description:
    "Una passeggiata guidata che parte dalle Due Torri quando le strade si svuotano. L'itinerario segue i portici di legno di Strada Maggiore, attraversa il ghetto ebraico e finisce alla finestrella sul canale di via Piella. Sono due chilometri a piedi, in piano e con molte soste.",
  description_en:
    "A guided walk that leaves the Two Towers as the streets empty. The route follows the wooden porticoes of Strada Maggiore, crosses the Jewish ghetto and ends at the little window on the canal in Via Piella. It is two level kilometres on foot, with many stops.",
  summary: {
    it: "Due chilometri a passo lento, di notte, dalle Due Torri al canale di via Piella passando per portici e ghetto.",
    en: "Two slow kilometres by night, from the Two Towers to the Via Piella canal by way of the porticoes and the ghetto.",
  },
};

export const lanterns = {
  key: "lanterns",
  title: "Passeggiata con le lanterne nel centro storico",
  category: "tour",
  place: "square",
  from: "22:30",
  to: "00:00",
  description:
    "Una visita guidata a piedi tra i vicoli del centro storico, ognuno con la propria lanterna. A ogni tappa dell'itinerario la luce cade su un dettaglio che di giorno sfugge: uno stemma, una porta murata, il nome di un mestiere scomparso. Si cammina piano e in piccolo gruppo.",
  description_en:
    "A guided walk through the lanes of the old town, with a lantern each. At every stop the light falls on a detail that goes unseen by day: a coat of arms, a bricked-up door, the name of a vanished trade. The pace is slow and the group is small.",
  summary: {
    it: "Un piccolo gruppo percorre i vicoli con le lanterne, in cerca dei dettagli che di giorno sfuggono.",
    en: "A small group walks the lanes by lantern, looking for details that go unseen by day.",
  },
};

export const sanLuca = {
  key: "san-luca",
  title: "Camminata lungo il portico di San Luca",
  category: "tour",
  place: "arch",
  from: "09:30",
  to: "12:00",
  description:
    "Una camminata guidata dall'Arco del Meloncello al santuario, sotto il portico che sale sul colle della Guardia. La passeggiata si ferma alle cappelle e nei punti in cui la vista si apre sulla città. La salita ha molti gradini, ma si affronta senza fretta.",
  description_en:
    "A guided walk from the Meloncello arch to the sanctuary, under the portico that climbs the Guardia hill. It pauses at the chapels and wherever the view opens over the city. The climb has many steps, but it is taken without hurry.",
  summary: {
    it: "Si sale senza fretta al santuario di San Luca, con soste alle cappelle e ai panorami. Molti gradini.",
    en: "An unhurried climb to the sanctuary of San Luca, pausing at chapels and viewpoints. There are many steps.",
  },
};

export const fleaMarket = {
  key: "flea-market",
  title: "Mercatino di libri, dischi e stampe",
  category: "market",
  place: "square",
  from: "10:00",
  to: "18:00",
  description:
    "Una quarantina di bancarelle all'aperto con libri usati, dischi, vecchie cartoline e stampe. Il mercatino si gira con calma, sfogliando e chiedendo consiglio a chi vende. Un banco è riservato allo scambio: si lascia un volume e se ne prende un altro.",
  description_en:
    "Some forty outdoor stalls of second-hand books, records, old postcards and prints. It is a market to wander slowly, leafing through things and asking the sellers for advice. One stall is for swaps: leave a book and take another.",
  summary: {
    it: "Bancarelle all'aperto di libri usati, dischi e stampe, con un banco per gli scambi.",
    en: "Outdoor stalls of second-hand books, records and prints, with one table for swaps.",
  },
};

export const yoga = {
  key: "yoga",
  title: "Yoga e meditazione nel parco",
  category: "sport",
  place: "park",
  from: "08:30",
  to: "09:45",
  description:
    "Un'ora di yoga lento all'aperto, seguita da un quarto d'ora di meditazione in silenzio sotto gli alberi del parco. Le posizioni sono semplici e ognuna ha una variante per chi comincia. Bastano un tappetino e una felpa per i minuti finali.",
  description_en:
    "An hour of slow outdoor yoga, followed by a quarter of an hour of silent meditation under the trees of the park. The poses are simple, and each has a version for beginners. A mat and a sweatshirt for the last minutes are all you need.",
  summary: {
    it: "Yoga lento e meditazione in silenzio sotto gli alberi, anche per chi comincia. Serve un tappetino.",
    en: "Slow yoga and silent meditation under the trees, open to beginners. Bring a mat.",
  },
};

export const languages = {
  key: "languages",
  title: "Aperitivo delle lingue",
  category: "food",
  place: "market",
  from: "18:30",
  to: "21:00",
  description:
    "Un aperitivo in cui ogni tavolo ha la sua lingua: italiano, inglese, spagnolo, francese e quelle che porta chi arriva. La conversazione è libera e ogni venti minuti si può cambiare posto. Non ci sono insegnanti né livelli, solo un bicchiere e qualcosa da assaggiare.",
  description_en:
    "An aperitivo where each table has its own language: Italian, English, Spanish, French and whichever others people bring. Conversation is free, and every twenty minutes you may change seats. There are no teachers or levels, just a glass and something to taste.",
  summary: {
    it: "Un aperitivo con un tavolo per ogni lingua, dove si conversa liberamente e si cambia posto ogni venti minuti.",
    en: "An aperitivo with a table for each language, where you chat freely and can move every twenty minutes.",
  },
};

export const boardGames = {
  key: "board-games",
  title: "Serata di giochi da tavolo",
  category: "other",
  place: "library",
  from: "20:30",
  to: "00:30",
  description:
    "Cento giochi da tavolo a disposizione, da quelli che durano dieci minuti a quelli che occupano la serata intera. Si può venire in compagnia oppure unirsi a un tavolo che cerca giocatori, e c'è sempre qualcuno che spiega le regole. Tra una partita e l'altra, tè e chiacchiere.",
  description_en:
    "A hundred board games to choose from, some lasting ten minutes and some the whole evening. Come with friends or join a table that needs players; someone is always there to explain the rules. Between games there is tea and talk.",
  summary: {
    it: "Cento giochi da tavolo e qualcuno che spiega le regole. Ci si può unire a un tavolo anche arrivando da soli.",
    en: "A hundred board games and someone to explain the rules. You can join a table even if you come alone.",
  },
};

export const tasting = {
  key: "tasting",
  title: "Degustazione di vini a tavolo condiviso",
  category: "food",
  place: "market",
  from: "21:30",
  to: "00:00",
  description:
    "Una degustazione di quattro vini del territorio, serviti con pane e formaggi a una sola lunga tavolata. Le etichette restano coperte fino alla fine, così si assaggia e ci si confronta con i vicini di posto. Per chi non beve alcol ci sono quattro succhi d'uva.",
  description_en:
    "A tasting of four local wines, served with bread and cheese at one long shared table. The labels stay covered until the end, so you taste and compare notes with your neighbours. There are four grape juices for those who do not drink alcohol.",
  summary: {
    it: "Quattro vini locali da assaggiare alla cieca a una tavolata comune, con pane, formaggi e un'alternativa analcolica.",
    en: "Four local wines tasted blind at a shared table, with bread, cheese and an alcohol-free choice.",
  },
};

export const pasta = {
  key: "pasta",
  title: "Laboratorio di sfoglia e tortellini",
  category: "workshop",
  place: "market",
  from: "15:30",
  to: "18:00",
  description:
    "Un laboratorio pratico per imparare a tirare la sfoglia al mattarello, partendo da uova e farina. Ognuno lavora al proprio tagliere, prepara il ripieno e chiude i tortellini intorno al dito. Il corso è per principianti, e quello che si fa si porta a casa.",
  description_en:
    "A practical workshop on rolling fresh pasta with a pin, starting from eggs and flour. Everyone works at their own board, makes the filling and folds tortellini around a finger. The class is for beginners, and you take home what you make.",
  summary: {
    it: "Si impara a tirare la sfoglia e a chiudere i tortellini, da portare poi a casa. Per principianti.",
    en: "Learn to roll fresh pasta and fold tortellini, then take them home. For beginners.",
  },
};

export const linocut = {
  key: "linocut",
  title: "Laboratorio serale di stampa a mano",
  category: "workshop",
  place: "museum",
  from: "21:30",
  to: "00:00",
  description:
    "Un workshop per incidere una piccola matrice di linoleum e stamparla con il torchio. Si parte da uno schizzo, si impara a usare le sgorbie e si provano due colori di inchiostro. Il laboratorio fornisce tutti i materiali, e ognuno esce con dieci cartoline proprie.",
  description_en:
    "A workshop on cutting a small lino block and printing it on a press. You start from a sketch, learn to handle the gouges and try two colours of ink. All materials are provided, and everyone leaves with ten postcards of their own.",
  summary: {
    it: "Si incide una matrice di linoleum e si stampano al torchio dieci cartoline. I materiali sono forniti.",
    en: "Cut a lino block and print ten postcards on a press. Materials are provided.",
  },
};

export const notebook = {
  key: "notebook",
  title: "Laboratorio di legatoria: cuci il tuo taccuino",
  category: "workshop",
  place: "library",
  from: "21:45",
  to: "00:00",
  description:
    "Con ago, filo cerato e carta di recupero si costruisce un taccuino dalla prima piega alla copertina. Il laboratorio insegna due cuciture semplici, che poi si possono rifare a casa senza attrezzi speciali. È un corso pratico e non serve alcuna esperienza.",
  description_en:
    "With a needle, waxed thread and reclaimed paper, you build a notebook from the first fold to the cover. The workshop teaches two simple stitches that you can repeat at home with no special tools. It is a practical class and needs no experience.",
  summary: {
    it: "Si cuce un taccuino con carta di recupero, imparando due legature semplici. Non serve esperienza.",
    en: "Sew a notebook from reclaimed paper and learn two simple bindings. No experience is needed.",
  },
};
