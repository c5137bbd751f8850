export const WORKSHOP = {
  workshop: {
    sure: `workshop(s|), laboratorial(e|i), hands on, hackathon, repair cafe, ciclofficina, disegno dal vero, life drawing, atelier creativ(o|i),
      attivita (creativa|creative|manuali|pratiche|didattica|didattiche), mani in pasta, (prova|prove|parte|lezioni) pratic(a|he),
      teorico (pratico|pratici|pratica|esperienziali), giornata ecologica, puliamo, plogging, clean up,
      pulizia (del|dei|delle|della) (parco|fiume|sentieri|spiaggia|spiagge|quartiere), pulizia ecologica, scrittura creativa, laboratorio,
      laboratori (di|per|creativi|didattici|gratuiti|e attivita|a cura), i laboratori, webinar esperienzial(e|i),
      seminario (pratico|esperienziale|intensivo|di danza|di canto|di teatro), educazione ambientale, seminario di formazione`,
    likely: `lab, costruiamo, costruiremo, creiamo, creeremo, realizzeremo, impar(a|iamo|eremo|are|erai|eranno) a, esperimenti, esperienzial(e|i),
      atelier, crea il tuo, crea la tua, fai da te, lavoretti, learn (to|how), volontariato ambientale,
      (decoriamo|prepariamo|disegniamo|coloriamo|dipingiamo|realizziamo|impastiamo|piantiamo|cuciniamo),
      (costruire|creare|realizzare|preparare) (insieme|il proprio|la propria), materiali di (recupero|riciclo), portare (il proprio|la propria),
      con le proprie mani, piantumazione, vendemmia, (iniziativa|giornata) di volontariato, laboratori, impara, con la tecnica,
      realizzazione di un(a|), attivita (per|con) (famiglie|bambini), i partecipanti (potranno|impareranno|realizzeranno), imparerete, cimentarsi,
      arteterapia`,
    hint: `materiali, creativ(o|a|i|e|ita), attivita, esercizi, tecniche, sperimentare, pratica, iscrizion(e|i), costruire, creare, realizzare,
      preparano, imparare`,
  },
  course: {
    sure: `cors(o|i) (di|base|gratuito|gratuiti|pratico|intensivo|serale|per|introduttivo|avanzato|online), lezion(e|i) (di prova|pratica|pratiche),
      lezion(e|i) di (ballo|danza|tango|swing|canto|cucina|disegno|chitarra|pittura), stage di, (cooking|dance|drawing|painting) class(es|),
      summer school, kurs, pratica (aperta|guidata), lezioni aperte, open class, il corso (e|si|prevede), percorso (formativo|di formazione)`,
    likely: `course(s|), classes, principianti, beginners, lezione aperta, open day, (i|dei|nuovi) corsi, masterclass, master class, class,
      pratica (di|con), impariamo`,
    hint: `corsi, introduzione (alla|al|all), corso`,
  },
  crafts: {
    sure: `uncinetto, crochet, knit(ting|), lavoro a maglia, origami, sferruzz(are|iamo), drink (and |n |)draw, sketch(ing|crawl), urban sketchers,
      lavorare (a maglia|ai ferri)`,
    hint: `ceramica, cucito, ricamo, collage, acquerello, argilla, serigrafia, giardinaggio, calligrafia, legatoria, coding, robotica, riciclo,
      pottery, feltro, cartapesta, stampa a mano, scrittura a mano, tessitura, mosaico`,
    likely: `gomitoli, ferri da maglia, macrame, decoupage`,
  },
  "table-games": {
    sure: `gioc(o|hi) (da tavolo|in scatola|di ruolo|di societa|di carte), board game(s|), boardgame(s|), game(s|) night,
      serat(a|e) (giochi|ludica|ludiche|di giochi), burraco, briscola, tombol(a|ata), quiz, pub quiz, bingo, dungeons,
      torneo di (scacchi|carte|scopa), circolo (di |degli |)scacchi, gara di (briscola|scopa|burraco|tressette|carte), tressette, pinnacola,
      tombolone, risiko, giochi di strategia, biliardino, calcio balilla, calciobalilla`,
    likely: `scacchi, chess`,
  },
  games: {
    sure: `cacci(a|e) al tesoro, treasure hunt, escape room, (pomeriggio|giornata|mattinata) di gioc(o|hi),
      giochi (antichi|di una volta|di legno|in legno|per|e laboratori), ludobus, urban game, orienteering, lan party,
      giochi (popolari|tradizionali|all aperto|di squadra|senza frontiere), gimkana, gymkana`,
    likely: `giochi, giochiamo, ludoteca, ludic(o|a|i|he), games, videogiochi, gaming, gioca (con|e), gioco di squadra`,
    hint: `gioco, giocare, giocando`,
  },
  jam: { sure: `jam, jam session, drum circle, canto collettivo, palco aperto, open mic`, likely: `microfono aperto` },
};

export const SPORT = {
  sport: {
    sure: `torne(o|i), tournament, allenament(o|i), ginnastica, fitness, zumba, workout, arrampicata, festa dello sport,
      attivita (sportiva|sportive|motoria|fisica), (prove|discipline|dimostrazioni) sportive, parkour, autodifesa, difesa personale, acquagym,
      dimostrazione sportiva, giornata dello sport`,
    likely: `sport(s|), sportiv(o|a|i|e), gar(a|e), pallavolo, volley, basket, calcetto, tennis, padel, rugby, nuoto, pattinaggio, skate, bocce,
      judo, karate, ping pong, arti marziali, climbing, capoeira, atletica, ginnasti, pallacanestro, scherma, tiro con l arco, beach volley,
      minivolley, golf`,
    hint: `calcio, atleti, squadre, football, trofeo`,
  },
  "outdoor-sport": {
    sure: `pedalat(a|e), biciclettat(a|e), ciclotur(istica|istico|ismo), cicloescursion(e|i), bike (tour|ride), mountain bike, mtb, e bike,
      podistic(a|o|he), mezza maratona, (corsa|marcia) (campestre|non competitiva|podistica), non competitiva, trail, (fun|color|city) run,
      granfondo, triathlon, regata, kayak, canoa, rafting, critical mass, corsa di, ludico motoria, stracittadina,
      gara (podistica|ciclistica|di pesca), corsa (in montagna|su strada), giro in bicicletta, sci di fondo, giro podistico, cicloraduno,
      in falesia, via ferrata`,
    likely: `running, run, bike, ciclistic(a|o), sci, in bici, in bicicletta, marathon, pedalando`,
    hint: `corsa, maratona, bici, bicicletta`,
  },
  match: {
    sure: `partita di, campionat(o|i), final (four|eight), coppa (italia|davis), serie a, playoff, maxischermo, girone di (andata|ritorno),
      giornata di campionato, (finale|partita|partite) (di |degli |dei )(calcio|europei|mondiali), campionati italiani,
      meeting (internazionale |)di atletica, euro 20(24|28), (mondiali|europei) di calcio, proiezione (della |)(partita|finale)`,
    likely: `semifinal(e|i), derby, tifosi`,
  },
  yoga: {
    sure: `yoga, meditazion(e|i), meditation, mindfulness, pilates, t(ai|hai) chi, taiji, qi gong, qigong,
      bagn(o|i) (di gong|sonoro|sonori|di suoni), sound bath, campane tibetane, feldenkrais, biodanza`,
    hint: `tappetino, respirazione, olistic(o|a|he), stretching, materassino`,
  },
};

export const FOOD = {
  aperitivo: {
    sure: `aperitiv(o|i), apericen(a|e), aperitif, aperi, aperitiv(o|i) (musicale|musicali|in musica), aperilibro,
      aperitiv(o|i) (letterario|letterari|scientifico|scientifici|filosofico|filosofici|culturale|culturali),
      aperitivo con (l |gli |)(autore|autrice|autori), colazion(e|i) con (l |lo |)(autore|autrice|scrittore)`,
    likely: `brindisi, buffet, rinfresco, cocktail(s|), drink(s|), spritz, vin brule, servizio bar, food (and |e |)(drink|drinks|beverage),
      (birra|beer) (e |and |)(food|cibo), bar aperto, convivio, tavolini`,
  },
  tasting: {
    sure: `degustazion(e|i), tasting(s|), verkostung, cantine aperte, calici di stelle, enogastronomic(o|a|i|he), wine (tour|festival),
      frantoi aperti, cena degustazione, percorso (del gusto|gastronomico), mangialonga, magnalonga, visita in cantina`,
    likely: `assaggi(o|), degustare, sommelier, vin(o|i), wine(s|), birr(a|e) artigianal(e|i), prodotti tipici, show cooking, showcooking,
      vignaioli, cantine, novello, salumi, vin(o|i) (nuovo|locali|del territorio), prodotti (locali|del territorio)`,
    hint: `sapori, gusto, birr(a|e), beer, calic(e|i), formaggi, cioccolato, chef, specialita, cibo, food, cucina, olio`,
  },
  meal: {
    sure: `(cena|cene|pranzo|pranzi) (sociale|sociali|popolare|conviviale|solidale|benefit|di beneficenza|di quartiere|di strada|in piazza|in bianco|condivisa|condiviso|comunitario|a tema|con delitto|spettacolo|sotto le stelle),
      brunch, grigliat(a|e), tavolat(a|e), spaghettata, pastasciutta, polentata, pizzata, risottata, supper club, potluck, cenone,
      (tortellata|cocomerata|anguriata|maccheronata|braciolata|porchettata|gnoccata|panzerottata|fagiolata|bruschettata|crescentinata),
      (cena|pranzo) (con|a base di|di gala|degli), cena di (mezza estate|natale|ferragosto|fine estate|autofinanziamento),
      pranzo di (natale|ferragosto|pasqua|pasquetta|comunita), (un|il|al|grande) (picnic|pic nic), (picnic|pic nic) (in|nel|sul|al|sotto|tra|di),
      cucina (condivisa|di comunita), shared (kitchen|meal|dinner|table), (raviolata|rosticciata|fritto misto|fritto di pesce|merenda sinoira),
      cen(a|e) (benefica|al sacco|in musica|tipica|tipiche|itinerante|su prenotazione), serata gastronomica`,
    likely: `cen(a|e), pranzo, colazion(e|i), dinner, lunch, menu, picnic, pic nic, porchetta, crescentine, tigelle, si mangia`,
    hint: `merenda, piatti, tavola`,
  },
  "food-fair": {
    sure: `sagr(a|e), street food, cib(o|i) di strada, food (truck|trucks|festival), stand gastronomic(o|i), castagnata, oktoberfest,
      beer fest(ival|),
      fest(a|ival) (della|del|dell|dei|delle|degli) (birra|vino|uva|castagna|castagne|tartufo|zucca|polenta|pane|olio|pesce|fungo|funghi|cioccolato|gnocco|pizza|vendemmia|fragole|ciliegie|mela|salsiccia|porchetta|gelato),
      cucina (tipica|aperta|casalinga), (ricco|fornito) stand, fornitissima cucina, specialita gastronomiche, buona cucina, buon cibo, area food,
      food village, servizio (di |)ristorazione`,
    likely: `gastronomic(o|a|i|he), caldarroste, piatti tipici, punt(o|i) ristoro, apertura (cucine|stand), festa (gastronomica|enogastronomica),
      cucine aperte, menu tipico`,
  },
};

export const MARKET = {
  market: {
    sure: `mercatin(o|i), mostra (mercato|scambio), bancarelle, (flea|farmers|christmas|vintage|street|handmade) market(s|), swap party,
      svuota (cantine|soffitte|armadi),
      mercat(o|i) (contadino|contadini|settimanale|straordinario|ritrovato|della terra|delle pulci|dell usato|dell antiquariato|di natale|biologico|agricolo|artigianale|dei produttori|serale|vintage),
      flohmarkt, weihnachtsmarkt, christkindlmarkt, hobbisti, florovivaist(i|ica|ico),
      mercato (del|dei|delle|degli) (libro|fiori|piante|creativi|contadini|artigiani), casette (di|in) legno, fiera mercato, market(s|),
      negozi in strada, sbaracco, mercato (ortofrutticolo|ortofrutta|rionale|medievale|prodotti),
      (il|un) mercato (delle|dei|degli) (donne|produttori|artisti), mercato (dell |)artigianato, fiera del disco`,
    likely: `markt, bazar, antiquariato, baratto, banchetti, ambulanti, villaggio di natale, banchi, antico e usato, brocantage, modernariato,
      negozi aperti, antichi mestieri, il mercato (delle|dei|degli), vinili usati`,
    hint: `mercat(o|i), artigianato, artigiani, vintage, usato, produttori, handmade, shopping, collezionismo, km (0|zero), emporio`,
  },
  fair: {
    sure: `(antica|tradizionale) fiera, espositori, fier(a|e) di (san|sant|santa|primavera|natale|maggio|settembre|ottobre|novembre),
      fiera (del|della|dei|delle|regionale|nazionale), salone del (libro|mobile|gusto), festival del fumetto`,
    likely: `fier(a|e), fair, expo, raduno (di|d) (auto|moto|trattori|vespe), motoraduno, (auto|moto) d epoca, cosplay, comics`,
    hint: `stand`,
  },
};

export const OTHER = {
  "street-party": {
    sure: `fest(a|e) (patronale|patronali|del patrono|di strada|di quartiere|del quartiere|di paese|del paese|paesana|popolare|in piazza|di vicinato|campestre|medievale|dell unita|di primavera|d estate|d autunno|di fine estate),
      festa di (san|sant|santa|santo), festa della madonna, street (party|parade|festival), block party, carri (allegorici|mascherati),
      sfilata (di carnevale|dei carri|in maschera), fuochi (d artificio|artificiali), spettacolo pirotecnico, fireworks,
      rievocazion(e|i) storic(a|he), corteo storico, palio, notte bianca, luna park, dorffest, pesca di beneficenza, presepe vivente,
      sfilata di maschere, festa (degli alpini|del rione|della contrada|dei popoli), festa (contadina|della vigna|dell uva|di s), festa urbana,
      serate di festa`,
    likely: `carnevale, carnival, parata, parade, sbandieratori, in festa, falo, festeggiamenti, rievocazione, corteo, pride, giostre, figuranti,
      contrade, santo patrono, (la|una) (tradizionale|grande) festa, giorni di festa`,
    hint: `pro loco, ferragosto, sfilata, festa (della|del|dell|delle|dei|degli)`,
  },
};
