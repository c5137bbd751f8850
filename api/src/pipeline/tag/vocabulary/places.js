// `named` words tell the kind of a place when they stand in its name or address. In running text they are only a hint,
// since "Il giardino dei ciliegi" is a play.
export const OUTDOORS = {
  outdoors: {
    sure: `all aperto, all aria aperta, open air, outdoor(s|), im freien, sotto le stelle, a cielo aperto, en plein air, arena estiva, al fresco,
      in caso di (pioggia|maltempo|brutto tempo|cattivo tempo), meteo permettendo, weather permitting, in case of (rain|bad weather),
      giornata ecologica, pulizia ecologica, plogging`,
    likely: `al tramonto, all alba, al chiaro di luna, estiv(o|a|i|e), summer, rassegna estiva, (in|sulla) terrazza, rooftop, anfiteatro,
      condizioni meteo, isola pedonale, area pedonale, sotto i portici, i portici, a trebbo, area verde`,
    hint: `estate, arena, tramonto, sunset, stelle, natura`,
    named: `anfiteatro, arena estiva, terrazza, stadio, ippodromo, campo sportivo, area feste, terrazze, camp(i|etto) (sportivi|parrocchiale),
      campetto, area verde, piscina, arena all aperto, velodromo, cimitero`,
  },
  park: {
    sure: `(al|nel|presso il|nei) (parco|parchi|giardino|giardini), (sul|nel) prato, in giardino, in the (park|garden), orto botanico,
      giardini pubblici, sotto (i tigli|gli alberi)`,
    likely: `parco, park, giardini`,
    hint: `prato, orti, orto, alberi, garden(s|)`,
    named: `parco, park, giardin(o|i), orto, orti, pineta, garden(s|), giardinett(o|i), prato`,
  },
  square: {
    sure: `(per|lungo|tra|nelle) (le |)(vie|strade|piazze), (teatro|arte|artisti|festa) di strada, sul sagrato, in the square,
      vie del (centro|paese|borgo), lungo il corso, vicoli del (borgo|centro)`,
    likely: `in (piazza|piazzetta|strada), nella (piazza|piazzetta), piazze, centro storico, monumento ai caduti, campo sportivo, rion(e|i)`,
    hint: `piazza, piazzale, borgo`,
    named: `sagrato, lungomare, lungolago, centro storico, per le vie, vie del centro, isola pedonale, area pedonale, vicoli, centro citta`,
  },
  courtyard: {
    sure: `(nel|in|presso il|nei) (cortile|cortili|chiostro), nella corte, in corte, in the courtyard`,
    likely: `cortil(e|i), chiostro, courtyard`,
    named: `cortile, chiostro, corte`,
  },
  countryside: {
    sure: `(nel|nei|tra i) (bosco|boschi|vigneti), in (vigna|spiaggia|malga|quota), sui colli, (in riva al|lungo il|sul) (lago|fiume|mare|torrente),
      sulla spiaggia, riserva naturale, on the beach, nella natura`,
    likely: `rifugio, malga, oasi, vigneti, boschi, spiaggia, lungolago, lungomare, fattoria`,
    hint: `bosco, colli, collin(a|e), lago, fiume, montagna, panoram(a|i|ico), campagna, appennino, valle`,
    named: `spiaggia, lido, bosco, rifugio, malga, oasi, lago, fattoria, monte, cima, vigna, agriturismo, tenuta, riserva naturale, cascina`,
  },
};

export const INDOORS = {
  hall: {
    likely: `al chiuso, indoor(s|), (in|nella|presso la) sala, aula magna, sala (consiliare|conferenze|civica|polivalente|convegni), auditorium`,
    hint: `sala, aula, palazzo, salone`,
    named: `sala, aula, salone, auditorium, palestra, municipio, universita, dipartimento, hall, palacongressi, centro congressi, centro civico,
      parrocchia, istituto, scuola, liceo`,
  },
  "theatre-hall": {
    sure: `(al|presso il|nel|at the) teatro, teatro (comunale|sociale|civico|parrocchiale), cineteatro, cinema teatro`,
    hint: `teatro`,
    named: `teatro, theatre, theater, cineteatro, teatrino, politeama, cinema teatro, auditorium, performing arts`,
    likely: ``,
  },
  "cinema-hall": { likely: `al cinema`, named: `cinema, multisala, cineteca` },
  "concert-hall": { likely: `sala (da |)concert(o|i)`, named: `conservatorio, filarmonica, auditorium, sala filarmonica, sala concerti` },
  "jazz-club": { sure: `jazz club`, named: `jazz club` },
  club: {
    likely: `centro sociale occupato, live club`,
    hint: `club`,
    named: `club, discoteca, csoa, csa, pub, palasport, palazzetto, arci, centro sociale`,
  },
  church: {
    sure: `(in|nella|presso la|alla) (chiesa|basilica|cattedrale|pieve), (nel|in) duomo, (nel|al) santuario`,
    likely: `chiesa (di|parrocchiale), basilica, abbazia, cattedrale, church`,
    named: `chiesa, basilica, duomo, cattedrale, santuario, abbazia, pieve, oratorio, cappella, church`,
  },
  museum: {
    sure: `(al|nel|presso il|nei|ai) (museo|musei), (in|alla) pinacoteca, at the museum`,
    likely: `muse(o|i), museum(s|), pinacoteca, museal(e|i)`,
    named: `muse(o|i), museum, pinacoteca, galleri(a|e), gallery`,
  },
  library: {
    sure: `(in|alla|presso la|nella) biblioteca, at the library`,
    likely: `bibliotec(a|he), library, bibliothek`,
    named: `biblioteca, library, mediateca, archivio`,
  },
  bookshop: { sure: `(in|alla|presso la) libreria`, likely: `libreria, bookshop`, named: `libreria, bookshop` },
};

/** A bar or a festival stage may have a roof or not. */
export const EITHER = {
  bar: {
    likely: `birreria, osteria, enoteca, birrificio`,
    named: `bar, birreria, osteria, enoteca, birrificio, caffe, bistrot, ristorante, trattoria`,
  },
  "big-stage": { named: `stadio, palasport, ippodromo` },
};
