export const WORKSHOP = {
  workshop: {
    sure: `laborator(io|i), workshop(s|), laboratorial(e|i), hands on, hackathon, repair cafe, ciclofficina, disegno dal vero, life drawing, atelier creativ(o|i),
      attivita (creativa|creative|manuali|pratiche|didattica|didattiche), mani in pasta`,
    likely: `lab, costruiamo, costruiremo, creiamo, creeremo, realizzeremo, impar(a|iamo|eremo|are|erai|eranno) a, esperimenti, esperienzial(e|i), atelier,
      crea il tuo, crea la tua, fai da te, lavoretti, learn (to|how), volontariato ambientale`,
    hint: `partecipanti, materiali, creativ(o|a|i|e|ita), attivita, esercizi, tecniche, sperimentare, pratica, iscrizion(e|i)`,
  },
  course: {
    sure: `cors(o|i) (di|base|gratuito|gratuiti|pratico|intensivo|serale|per|introduttivo|avanzato|online), masterclass, master class, lezion(e|i) (di prova|pratica|pratiche),
      lezion(e|i) di (ballo|danza|tango|swing|canto|cucina|disegno|chitarra|pittura), stage di, (cooking|dance|drawing|painting) class(es|), summer school, kurs`,
    likely: `corsi, course(s|), classes, principianti, beginners, lezione aperta, open day`,
  },
  crafts: {
    sure: `uncinetto, crochet, knit(ting|), lavoro a maglia, origami, sferruzz(are|iamo), drink (and |n |)draw, sketch(ing|crawl), urban sketchers, scrittura creativa`,
    hint: `ceramica, cucito, ricamo, collage, acquerello, argilla, serigrafia, giardinaggio, calligrafia, legatoria, coding, robotica, riciclo, pottery`,
  },
  "table-games": {
    sure: `gioc(o|hi) (da tavolo|in scatola|di ruolo|di societa|di carte), board game(s|), boardgame(s|), game(s|) night, serat(a|e) (giochi|ludica|ludiche|di giochi), burraco,
      briscola, tombol(a|ata), quiz, pub quiz, bingo, dungeons, torneo di (scacchi|carte|scopa), circolo (di |degli |)scacchi`,
    likely: `scacchi, chess`,
  },
  games: {
    sure: `cacci(a|e) al tesoro, treasure hunt, escape room, (pomeriggio|giornata|mattinata) di gioc(o|hi), giochi (antichi|di una volta|di legno|in legno|per|e laboratori),
      ludobus, urban game, orienteering, lan party`,
    likely: `giochi, giochiamo, ludoteca, ludic(o|a|i|he), games, videogiochi`,
    hint: `gioco, giocare, giocando`,
  },
  jam: { sure: `jam, jam session, drum circle, canto collettivo, palco aperto`, likely: `open mic, microfono aperto` },
};

export const SPORT = {
  sport: {
    sure: `torne(o|i), tournament, allenament(o|i), ginnastica, fitness, zumba, workout, arrampicata, festa dello sport, attivita (sportiva|sportive|motoria|fisica),
      (prove|discipline|dimostrazioni) sportive, parkour, autodifesa, difesa personale, acquagym`,
    likely: `sport(s|), sportiv(o|a|i|e), gar(a|e), pallavolo, volley, basket, calcetto, tennis, padel, rugby, nuoto, pattinaggio, skate, bocce, judo, karate, ping pong,
      arti marziali, climbing, capoeira`,
    hint: `calcio, atleti, squadre, football, trofeo`,
  },
  "outdoor-sport": {
    sure: `pedalat(a|e), biciclettat(a|e), ciclotur(istica|istico|ismo), cicloescursion(e|i), bike (tour|ride), mountain bike, mtb, e bike, podistic(a|o|he), mezza maratona,
      (corsa|marcia) (campestre|non competitiva|podistica), non competitiva, marathon, trail, (fun|color|city) run, granfondo, triathlon, regata, kayak, canoa, rafting,
      critical mass, in bici, in bicicletta`,
    likely: `running, run, bike, ciclistic(a|o), a cavallo, sci`,
    hint: `corsa, maratona, bici, bicicletta`,
  },
  match: {
    sure: `partita di, campionat(o|i), final (four|eight), coppa (italia|davis), serie a, playoff, maxischermo`,
    likely: `semifinal(e|i), derby, tifosi`,
  },
  yoga: {
    sure: `yoga, meditazion(e|i), meditation, mindfulness, pilates, t(ai|hai) chi, taiji, qi gong, qigong, bagn(o|i) (di gong|sonoro|sonori|di suoni), sound bath,
      campane tibetane, feldenkrais, biodanza`,
    hint: `tappetino, respirazione, olistic(o|a|he), stretching`,
  },
};

export const FOOD = {
  aperitivo: {
    sure: `aperitiv(o|i), apericen(a|e), aperitif, aperi`,
    likely: `brindisi, buffet, rinfresco, cocktail(s|), drink(s|), spritz, vin brule`,
  },
  tasting: {
    sure: `degustazion(e|i), tasting(s|), verkostung, cantine aperte, calici di stelle, enogastronomic(o|a|i|he), wine (tour|festival), frantoi aperti`,
    likely: `assaggi(o|), degustare, sommelier, vin(o|i), wine(s|), birr(a|e) artigianal(e|i), prodotti tipici, show cooking, showcooking, vignaioli`,
    hint: `sapori, gusto, birr(a|e), beer, calic(e|i), formaggi, cioccolato, chef, specialita, cibo, food, cucina, olio`,
  },
  meal: {
    sure: `(cena|cene|pranzo|pranzi) (sociale|sociali|popolare|conviviale|solidale|benefit|di beneficenza|di quartiere|di strada|in piazza|in bianco|condivisa|condiviso|comunitario|a tema|con delitto|spettacolo|sotto le stelle),
      brunch, pic nic, picnic, grigliat(a|e), tavolat(a|e), spaghettata, pastasciutta, polentata, pizzata, risottata, supper club, potluck`,
    likely: `cen(a|e), pranzo, colazion(e|i), dinner, lunch, menu`,
    hint: `merenda, piatti, tavola`,
  },
  "food-fair": {
    sure: `sagr(a|e), street food, cib(o|i) di strada, food (truck|trucks|festival), stand gastronomic(o|i), castagnata, oktoberfest, beer fest(ival|),
      fest(a|ival) (della|del|dell|dei|delle|degli) (birra|vino|uva|castagna|castagne|tartufo|zucca|polenta|pane|olio|pesce|fungo|funghi|cioccolato|gnocco|pizza|vendemmia|fragole|ciliegie|mela|salsiccia|porchetta|gelato)`,
    likely: `gastronomic(o|a|i|he), caldarroste, piatti tipici, punt(o|i) ristoro, apertura (cucine|stand)`,
  },
};

export const MARKET = {
  market: {
    sure: `mercatin(o|i), mostra (mercato|scambio), bancarelle, (flea|farmers|christmas|vintage|street|handmade) market(s|), swap party, svuota (cantine|soffitte|armadi),
      mercat(o|i) (contadino|contadini|settimanale|straordinario|ritrovato|della terra|delle pulci|dell usato|dell antiquariato|di natale|biologico|agricolo|artigianale|dei produttori|serale|vintage),
      flohmarkt, weihnachtsmarkt, christkindlmarkt, hobbisti`,
    likely: `market(s|), markt, bazar, antiquariato, baratto, banchetti, ambulanti, villaggio di natale`,
    hint: `mercat(o|i), artigianato, artigiani, vintage, usato, produttori, handmade, shopping, collezionismo, km (0|zero)`,
  },
  fair: {
    sure: `fier(a|e) (di|del|della|dell|dei|delle|degli), (antica|tradizionale) fiera, espositori`,
    likely: `fier(a|e), fair, expo`,
    hint: `stand`,
  },
};

export const OTHER = {
  "street-party": {
    sure: `fest(a|e) (patronale|patronali|del patrono|di strada|di quartiere|del quartiere|di paese|del paese|paesana|popolare|in piazza|di vicinato|campestre|medievale|dell unita|di primavera|d estate|d autunno|di fine estate),
      festa di (san|sant|santa|santo), festa della madonna, street (party|parade|festival), block party, carri (allegorici|mascherati), sfilata (di carnevale|dei carri|in maschera),
      fuochi (d artificio|artificiali), spettacolo pirotecnico, fireworks, rievocazion(e|i) storic(a|he), corteo storico, palio, notte bianca, luna park, dorffest`,
    likely: `carnevale, carnival, sfilata, parata, parade, sbandieratori, in festa, falo, festeggiamenti, rievocazione, corteo, pride, giostre`,
    hint: `festa, pro loco, ferragosto`,
  },
};
