export const THEATRE = {
  show: {
    broad: true,
    sure: `spettacolo, uno spettacolo, (va|andra|porta|portano|torna) in scena, one (man|woman) show,
      (esito|restituzione) (del |di |)(laboratorio|residenza)`,
    likely: `spettacoli, in scena, di e con, performance, performativ(o|a|e), fuori cartellone, messa in scena, porta(no|) sul palco,
      mette in scena, mettono in scena, sipario, rappresentazione, lo spettacolo, performing arts, arti performative, stagione di spettacoli,
      scenic(o|a), palcoscenico`,
    hint: `show, sul palco, cartellone, replic(a|he), spettator(e|i), performer, on stage`,
  },
  play: {
    sure: `(spettacolo|spettacoli|stagione|rassegna|compagnia|rappresentazione|piece|adattamento|opera|serata|festival|performance) teatral(e|i),
      prosa, spettacol(o|i) di (teatro|narrazione), drammaturgia, monolog(o|hi), atto unico, (due|tre) atti, filodrammatica,
      teatro (civile|di narrazione|d attore), commedia dell arte, stage play, theaterstuck, a teatro, festival (di|del) teatro,
      compagnia (amatoriale|stabile|instabile), teatro (amatoriale|ragazzi), gruppo teatrale, stagione di (teatro|prosa), teatro di prosa,
      narrazione teatrale, teatro di (ricerca|strada e di figura), lettura drammatizzata, radiodramma`,
    likely: `teatral(e|i), regia, piece, disegno luci, theatre, theater, scritto e diretto da, diretto e interpretato da, coproduzione,
      una produzione`,
    hint: `teatro, compagnia, attor(e|i), attric(e|i), tragedia, dramma, interpretat(o|a), recitazione, costumi, scenografi(a|e),
      liberamente (tratto|ispirato), tragedy, drammatic(a|he), protagonist(a|i) in scena`,
  },
  farce: {
    sure: `commedi(a|e) (brillante|brillanti|dialettale|dialettali|in dialetto|comica),
      (teatro|rassegna|compagnia|spettacolo|spettacoli) dialettal(e|i), teatro in (dialetto|vernacolo)`,
    likely: `commedi(a|e), farsa, dialettal(e|i), vernacolo`,
  },
  comedy: {
    sure: `stand up, standup, comedy, comedian(s|), cabaret, cabarettist(a|i), kabarett, (spettacolo|monologo|serata|show|duo|teatro) comic(o|a),
      improvvisazione teatrale, match di improvvisazione, improv, (il|del|dei|i) comic(o|i), burlesque, cabare, comic show, varieta comico`,
    likely: `comic(o|a|i), comicita, risate, da ridere, umorismo, satira, sketch, gag, imitazioni, battute, barzellette, comicamente,
      esilarant(e|i), parodi(a|e), umorist(a|i)`,
    hint: `ridere, umoristic(o|a)`,
  },
  musical: { sure: `musical, commedia musicale, operett(a|e), teatro canzone`, hint: `broadway` },
  opera: {
    sure: `opera (lirica|buffa|in forma), stagione (d |)opera, stagione lirica, melodramma, traviata, rigoletto, la boheme, turandot,
      madama butterfly, nabucco, barbiere di siviglia, nozze di figaro, cavalleria rusticana, il trovatore, cosi fan tutte, don pasquale`,
    likely: `libretto, tosca, aida, lirica, flauto magico, operistic(o|a|i), nabucodonosor, don giovanni, falstaff, lucia di lammermoor,
      un ballo in maschera`,
  },
  "dance-show": {
    sure: `(spettacolo|spettacoli|stagione|rassegna|festival|gala|saggio|saggi|performance|compagnia) (di|della) danza, ballett(o|i), ballet,
      teatro danza, teatrodanza, danza (contemporanea|urbana|classica), (contemporary|modern) dance, dance (show|performance|company),
      lago dei cigni, schiaccianoci, (circuito|stagione|rassegna) danza, dance festival, spettacolo danzante, percorso coreografico,
      danza in piazza`,
    likely: `danza, coreografi(a|e|co|ca), coreograf(o|a), danzator(e|i), danzatric(e|i), ballerin(o|a|i|e), flamenco, videodanza, corpo di ballo,
      saggio di fine anno`,
    hint: `dance, danzare`,
  },
  circus: {
    sure: `circo, circus, cirque, circens(e|i), clown, clownerie, giocoleria, giocolier(e|i), illusionis(ta|mo), mentalist(a|i),
      spettacol(o|i) di magia, magic show, prestigiatore, (artisti|arte|teatro) di strada, busker(s|), nuovo circo, arti circensi,
      giochi di (magia|prestigio), serata di magia, tessuti aerei`,
    likely: `acrobat(a|i|ica|ico|ici|iche), acrobazie, trampolieri, funambol(o|i), bolle di sapone, mangiafuoco`,
  },
  puppets: {
    sure: `marionett(e|a), puppet(s|), teatro (di figura|d ombre|dei pupi), opera dei pupi,
      (spettacolo|spettacoli|teatro) d(i|ei) (burattini|marionette)`,
    likely: `pupazzi, fagiolino, sganapino, burattin(i|o|aio|ai)`,
  },
};

export const CINEMA = {
  film: {
    sure: `proiezion(e|i), screening(s|), cineforum, cineclub, cortometraggi(o|), lungometraggi(o|), (rassegna|festival) cinematografic(a|o),
      film festival, (rassegna|festival) (di|del) (cinema|film), cinema (all aperto|sotto le stelle|in piazza|estivo|muto), stelle del cinema,
      (versione|lingua) originale, sottotitol(i|ato|ata), un film di, il film, film d animazione, movie night, drive in, cineconcerto, kino,
      visione del (film|docufilm|documentario), cinema (in cortile|nel parco|al parco|ritrovato), incontro (e|con) proiezione, incontro proiezione,
      proiezione e (incontro|dibattito|confronto), cinema estate, (evento|serata) cinematografic(o|a), docufiction, prima visione, vers orig,
      v o sott`,
    likely: `film(s|), cinema, movie(s|), pellicol(a|e), proiettat(o|a|i), grande schermo, corti`,
    hint: `cinematografic(o|a|i|he), regist(a|i), oscar, cineteca, drammatico, thriller, min`,
  },
  documentary: { sure: `documentari(o|), docufilm, docu film, documentar(y|ies)` },
};

export const EXHIBITION = {
  exhibition: {
    sure: `exhibition(s|), ausstellung, (percorso|progetto|evento) espositivo, videoinstallazion(e|i), (la|una) personale, personale di,
      (solo|group) show, (e|sara|restera|rimarra) visitabile, sonderausstellung, collezion(e|i) permanent(e|i),
      rassegna (espositiva|fotografica|d arte), (rassegna|collettiva|personale|estemporanea) di (pittura|scultura|fotografia), (in|la) mostra,
      antologica, (una|la) retrospettiva, mostra, installazione, esposizione, le mostre, (percorso|allestimento) (fotografico|illustrato|museale),
      progetti espositivi, nuovo allestimento`,
    likely: `espost(e|i), espon(e|gono), espositiv(o|a|i|e), installation, opere di, visitabile, on display, presep(e|i), biennale,
      apert(a|o) dal (martedi|lunedi|mercoledi), nelle sale, exhibit(s|), arte pubblica, opera site specific, videoarte, video arte,
      orari(o|) di visita, presepi artistici, retrospettiva, mostre, installazioni, esposizioni, dipinti di, fotografie di, sculture di, disegni di,
      apertura al pubblico`,
    hint: `opere, dipinti, scultur(a|e), fotografi(a|e|che), disegni, acquerelli, incisioni, quadri, paintings, photograph(s|y), allestimento,
      collezion(e|i), pittura, pittor(e|i), arte contemporanea, orari di apertura, collettiva, tele, reperti, capolavori, scatti, artworks, bronzi,
      ritratti, stampe, illustrazioni, cimeli, arazzi, fotograf(o|a), scultor(e|i), pittrice`,
  },
  opening: { sure: `vernissage, finissage, inaugurazione (della |)mostra`, likely: `opening, inaugurazione` },
  "open-doors": {
    sure: `apertur(a|e) (straordinari(a|e)|seral(e|i)), notte (europea |)dei musei, (domenica|notte) al museo, musei aperti, visit(a|e) liber(a|e),
      mediazione di sala, giornata internazionale dei musei, open studio, musei gratis, aula studio, sala studio,
      ingresso (gratuito|libero) (al|alla casa|ai) muse(o|i), visita gratuita al museo`,
    likely: `porte aperte, giornate europee del patrimonio`,
  },
};
