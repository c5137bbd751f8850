// Proper names. A listing is often no more than a name, and its readers are expected to know the rest.

/** People and companies who tour Italy. A name that is also a common word or a first name is left out. */
export const PERFORMERS = {
  comedy: {
    sure: `pizzocchi, giacobazzi, paolo cevoli, angelo pintus, andrea pucci, enrico brignano, angelo duro, max angioni, maurizio battista,
      luca ravenna, edoardo ferrario, francesco de carlo, giorgio montanini, filippo giardina, michela giraud, valerio lundini, katia follesa,
      teresa mannino, virginia raffaele, geppi cucciari, debora villa, maurizio lastrico, ale e franz, enrico bertolino, paolo migone, raul cremona,
      antonio ornano, giovanni vernia, max giusti, paolo ruffini, giorgio panariello, checco zalone, alessandro siani, gabriele cirilli,
      gene gnocchi, maria pia timo, porcelli safonov, stefano rapone, daniele tinti, eleazaro rossi, filippo caccamo, barbara foria,
      leonardo manera, dario vergassola, oblivion, teo mammucari, max paiella, giorgia fumo, beatrice arnera, pierluca mariti, francesco cicchella,
      natalino balasso, andrea perroni, maccio capatonda, saverio raimondo, maurizio crozza, beppe grillo, gemelli di guidonia, lillo e greg,
      ficarra e picone, pio e amedeo, nino frassica, giobbe covatta, paolo hendel, marco marzocca, gioele dix, andrea vasumi, paolo labati,
      dario cassini, pablo e pedro, i legnanesi, panpers, vincenzo comunale, daniele fabbri, pietro sparacino, velia lalli, chiara becchimanzi,
      yoko yamada, francesco fanucchi, carmine del grosso, davide calgaro, alessandro cattelan, federico basso, pino e gli anticorpi, biagio izzo,
      peppe iodice, uccio de santis, roberto lipari, vincenzo albano, antonio albanese, corrado guzzanti, sabina guzzanti, giorgio verduci, baz,
      ippolita baldini, annagaia marchioro, aurora leone, casa surace, le coliche, contenuti zero`,
  },
  talk: {
    likely: `umberto galimberti, massimo recalcati, paolo crepet, alessandro barbero, aldo cazzullo, marco travaglio, andrea scanzi,
      roberto saviano, corrado augias, vito mancuso, stefano mancuso, telmo pievani, mario tozzi, piergiorgio odifreddi, vincenzo schettini,
      matteo saudino, roberta bruzzone, stefano nazzi, pablo trincia, federico rampini, lucio caracciolo, dario fabbri, cecilia sala,
      francesco costa, sigfrido ranucci, vittorio sgarbi, jacopo veneziani, raffaele morelli, daniela lucangeli, alberto pellai, stefania andreoli,
      massimo cacciari, luciano canfora, tomaso montanari, ilaria capua, luca mercalli, massimo polidoro, dario bressanini, barbascura,
      enrico galiano, alessandro d avenia, roberto mercadini, mario calabresi, gianrico carofiglio, ivano dionigi, romano prodi, gianluca gotto`,
  },
  rock: {
    likely: `beatles, rolling stones, pink floyd, led zeppelin, vasco, ligabue, hendrix, david bowie, freddie mercury, dire straits, deep purple,
      genesis, ac dc, metallica, nirvana, coldplay, springsteen, litfiba, negrita, subsonica, afterhours, marlene kuntz, verdena, zen circus,
      modena city ramblers, bandabardo, punkreas, skiantos, cccp, maneskin, gianna nannini, piero pelu, fast animals and slow kids, pfm`,
  },
  pop: {
    likely: `abba, max pezzali, 883, jovanotti, cesare cremonini, tiziano ferro, laura pausini, eros ramazzotti, marco mengoni, biagio antonacci,
      gigi d alessio, renato zero, umberto tozzi, pooh, negramaro, pinguini tattici nucleari, elodie, mahmood, achille lauro, tananai, gazzelle,
      coez, alessandra amoroso, francesco gabbani, lo stato sociale, michael jackson, cristina d avena`,
  },
  rap: {
    likely: `marracash, fabri fibra, salmo, sfera ebbasta, ghali, caparezza, gemitaiz, geolier, noyz narcos, willie peyote, 99 posse,
      assalti frontali`,
  },
  acoustic: {
    likely: `de andre, de gregori, guccini, vecchioni, fossati, paolo conte, branduardi, capossela, niccolo fabi, fiorella mannoia, luigi tenco,
      gino paoli, ludovico einaudi, giovanni allevi`,
  },
  jazz: {
    likely: `paolo fresu, stefano bollani, enrico rava, fabrizio bosso, danilo rea, pieranunzi, gianluca petrella, rita marcotulli, trovesi,
      miles davis, coltrane, duke ellington, chet baker, billie holiday, ella fitzgerald, thelonious monk, charlie parker, mingus, django reinhardt,
      bill evans, gershwin, jobim`,
  },
  classical: {
    likely: `mozart, bach, beethoven, chopin, vivaldi, brahms, schubert, schumann, haydn, handel, haendel, liszt, debussy, ravel, mahler,
      mendelssohn, rachmanino(v|ff), cajkovskij, tchaikovsky, dvorak, monteverdi, scarlatti, pergolesi, paganini, prokof(ev|iev| ev),
      stravinsk(y|ij), sostakovic, shostakovich, respighi, corelli, bruckner, strauss, bartok, piazzolla, frescobaldi, telemann, albinoni,
      boccherini, grieg, faure, saint saens, palestrina, purcell, sibelius, poulenc, berlioz, schonberg, britten, satie, arvo part, ligeti`,
  },
  play: {
    likely: `shakespeare, pirandello, goldoni, moliere, cechov, de filippo, sofocle, euripide, beckett, eschilo, aristofane, plauto, brecht, ibsen,
      pinter, ionesco, feydeau, dario fo, marco paolini, ascanio celestini, emma dante`,
  },
  children: {
    sure: `fantateatro, bambinifantateatro, testoni ragazzi, teatro del buratto, giallo mare minimal teatro, teatro pirata, pandemonium teatro`,
    likely: `andersen, fratelli grimm, gianni rodari, julia donaldson, axel scheffler, leo lionni, herve tullet, eric carle, roald dahl,
      davide cali, metodo (bruno |)munari, babalibri, geronimo stilton, peppa pig, pimpa, gruffalo, giulio coniglio, me contro te, lucilla`,
  },
};

/** Series that come back every year, and whose listings do not say what they are. */
export const SERIES = {
  children: {
    sure: `nati per (leggere|la musica), estate al guasto, estate insieme al guasto, cinekids, schermi e lavagne, bimbimbici, baby bofe,
      i racconti del leone, storie a piedi nudi, un teatro per crescere, la merenda sospesa, dumboland`,
  },
  families: { sure: `burattday, burattinciclo, bollicccine, famu, sciroppo di teatro` },
  comedy: { sure: `zelig, quid ridet` },
  "guided-visit": { sure: `giornate (del |)fai, aperti per voi, open house, (palazzi|castelli|monumenti) aperti, vie dei tesori, rolli days` },
  exhibition: { likely: `art city, arte fiera, foto industria, giornata del contemporaneo` },
  talk: { likely: `martedi di san domenico, notte (europea |)dei ricercatori, repubblica delle idee, pint of science, darwin day` },
  outdoors: { sure: `stelle del cinema, danza urbana, salotto del jazz, blues a balues, si gira` },
};
