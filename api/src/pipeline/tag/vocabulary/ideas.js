export const TALK = {
  meeting: {
    broad: true,
    likely: `incontr(o|i), presentazion(e|i), un incontro`,
    hint: `incontra, presenta, ospit(e|i), racconta, meeting, riflession(e|i), approfondi(re|mento|menti), tema, temi`,
  },
  talk: {
    sure: `conferenz(a|e), convegn(o|i), dibattit(o|i), tavol(a|e) rotond(a|e), seminari(o|), lectio, talk(s|), lecture(s|), conference, debate, panel, simposio,
      symposium, congresso, webinar, vortrag, giornat(a|e) di stud(io|i), incontr(o|i) (con|pubblico|pubblici|su|sul|sulla|sui|informativo|divulgativo|di approfondimento),
      (ciclo|serie|rassegna) di (incontri|lezioni), serat(a|e) (informativa|informative|divulgativa|culturale), lezione (magistrale|pubblica), relator(e|i), relatric(e|i),
      interven(gono|iene), interverr(a|anno), modera(no|), (in dialogo|dialoga|dialogano|dialoghera|conversa|in conversazione) con, ne (parla|parlano|parliamo|discutono),
      conversazion(e|i) (su|sul|sulla|con|tra), (aperitivo|caffe|aperitivi) (scientifico|scientifici|filosofico|letterario), tedx, narrazione musicale, q a`,
    likely: `conversazion(e|i), dialog(o|hi), parliamo, si parlera, parlera, intervist(a|e), discussione, lezion(e|i), introduce, prof, professor(e|essa), forum,
      divulga(tivo|tiva|zione|tore), assemblea, testimonianz(a|e), festival (letterario|della filosofia|della scienza), podcast, speaker(s|), interventi di`,
    hint: `giornalist(a|i), docent(e|i), ricercat(ore|ori|rice|rici), espert(o|a|i), studios(o|a|i), filosof(o|a|ia), universita, dott, confronto, scienza,
      psicolog(o|a), democrazia, diritti, politica, intelligenza artificiale`,
  },
  book: {
    sure: `presentazion(e|i) (del |dei |di |della |dell |)(nuovo |ultimo |suo |due |)(libro|libri|volume|volumi|romanzo|saggio|rivista|catalogo|raccolta|fumetto|graphic novel|silloge),
      present(a|era|ano) (il |i |)(suo |loro |suoi |)(nuovo |ultimo |primo |)(libro|libri|romanzo|volume|saggio), (incontro|incontri|aperitivo) con (l |gli |le )(autore|autrice|autori|autrici),
      firmacopie, firma copie, book (launch|presentation|signing|talk), meet the author, buchvorstellung, un libro di`,
    likely: `(il|del|suo|nuovo) (libro|volume), (l|dell|con l) (autore|autrice), autori e autrici, autrici e autori`,
    hint: `libr(o|i), book(s|), romanzo, scritt(ore|rice|ori|rici), editor(e|i|ia), edizioni, edito, letterari(o|a), letteratura, author, einaudi, mondadori`,
  },
  "book-club": {
    sure: `grupp(o|i) di lettura, (circolo|club) (di lettura|del libro), book club, bookclub, reading (group|party), lettura condivisa, t(e|he) letterario`,
  },
  conversation: {
    sure: `(gruppo|gruppi|laboratorio|incontro|incontri) di conversazione, conversazion(e|i) in (inglese|lingua|italiano|francese|spagnolo|tedesco), tandem linguistico,
      scambio linguistico, language (exchange|cafe), conversation (group|club), (aperitivo|caffe) (linguistico|delle lingue), speed dat(e|ing), meetup, meet up,
      (due|quattro) chiacchiere, sprachcafe, biblioteca vivente`,
    likely: `chiacchier(e|are), socializza(re|zione), networking, stare insieme, socialita, convivial(e|i|ita)`,
  },
  reading: {
    sure: `reading, lettur(a|e) (ad alta voce|scenica|sceniche|teatrale|teatrali|musicata|musicate|poetica|poetiche|integrale|pubblica|spettacolo|concerto|e musica),
      voce recitante, maratona di lettura, lesung, read aloud, lectura dantis`,
    likely: `letture, legg(ono|era|eranno), voce narrante, ad alta voce`,
    hint: `lettura, legge`,
  },
  poetry: {
    sure: `poetry, poetry slam, (serata|incontro|recital|pomeriggio) (poetica|poetico|di poesia|di poesie), (poesia|poesie) e musica, musica e poesia, spoken word`,
    likely: `poesi(a|e)`,
    hint: `poet(a|i|essa|esse), versi, poem(s|)`,
  },
  storytime: {
    sure: `lettur(a|e) (animata|animate|per bambini|per bambine|per i piu piccoli|per piccoli), nati per leggere, ora del racconto, kamishibai, storytime, story time`,
    hint: `albi illustrati`,
  },
};

export const TOUR = {
  "guided-visit": {
    sure: `visit(a|e) (guidata|guidate|animata|animate|accompagnata|accompagnate|notturna|notturne|tematica|tematiche|teatralizzata|teatralizzate|speciale|serale|gioco),
      (tour|percorso|percorsi|itinerario) guidat(o|i), guided (tour|tours|visit|visits), fuhrung, giornate fai, visit(a|e) (al|alla|alle|ai|con), visiteremo`,
    likely: `visit(a|e), guida turistica, (con|dalla|da una) guida, (dimore|cortili|giardini|ville) apert(e|i)`,
    hint: `alla scoperta, visitare, segreti, tour, ritrovo, scopriremo`,
  },
  walk: {
    sure: `passeggiat(a|e), camminat(a|e), walking tour, (guided|city|nature) walk(s|), walk(s|), (itinerario|percorso|tour|giro) a piedi, trekking urban(o|i),
      spaziergang, nordic walking, city tour, lucciolata, passeggeremo, cammineremo`,
    likely: `itinerari(o|), a piedi, passeggia(re|ndo), cammina(re|ndo), (spettacolo|percorso|visita) itinerante, fiaccolata, processione, stroll, scarpe comode`,
    hint: `cammino, itinerante, percorso, partenza, punto di ritrovo, tappe, portici, vicoli, centro storico`,
  },
  hike: {
    sure: `escursion(e|i), trekking, trek, hik(e|es|ing), ciaspolat(a|e), wanderung, dislivello, guida (ambientale|escursionistica|alpina), birdwatching, forest bathing,
      uscita naturalistica`,
    likely: `sentier(o|i), cai, escursionistic(o|a), scarponi, ciaspole, gita, pranzo al sacco`,
    hint: `naturalistic(o|a), km`,
  },
  stargazing: {
    sure: `osservazion(e|i) (astronomica|astronomiche|del cielo|delle stelle|della luna|al telescopio|del sole), serata (astronomica|osservativa|di osservazione), stargazing`,
    likely: `telescopi(o|), astrofili, stelle cadenti, perseidi`,
  },
};
