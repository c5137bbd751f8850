// Public places for the sample events. Every city has a square, a park, a library, a market and a palace.

const place = (venue_name, address, lat, lon) => ({ venue_name, address, lat, lon });

export const PLACES = {
  bologna: {
    square: place("Piazza Santo Stefano", "Piazza Santo Stefano, Bologna", 44.4923, 11.3481),
    park: place("Giardini Margherita", "Viale Giovanni Gozzadini, Bologna", 44.4822, 11.353),
    library: place("Biblioteca Salaborsa", "Piazza del Nettuno 3, Bologna", 44.4947, 11.3419),
    market: place("Mercato delle Erbe", "Via Ugo Bassi 25, Bologna", 44.4962, 11.3383),
    palace: place("Palazzo d'Accursio", "Piazza Maggiore 6, Bologna", 44.4939, 11.3421),
    hall: place("Palazzo Re Enzo", "Piazza del Nettuno 1, Bologna", 44.4946, 11.343),
    garden: place("Parco della Montagnola", "Via Irnerio 2/3, Bologna", 44.5023, 11.3463),
    university: place("Archiginnasio", "Piazza Galvani 1, Bologna", 44.4921, 11.3434),
    towers: place("Piazza di Porta Ravegnana", "Piazza di Porta Ravegnana, Bologna", 44.4943, 11.3465),
    arch: place("Arco del Meloncello", "Via Saragozza, Bologna", 44.4903, 11.3105),
    oratory: place("Oratorio di San Filippo Neri", "Via Manzoni 5, Bologna", 44.4965, 11.3415),
    cinema: place("Cinema Lumière", "Piazzetta Pier Paolo Pasolini 2/b, Bologna", 44.5018, 11.3345),
    theatre: place("Arena del Sole", "Via dell'Indipendenza 44, Bologna", 44.4997, 11.3435),
    museum: place("MAMbo", "Via Don Minzoni 14, Bologna", 44.5025, 11.3367),
  },
  firenze: {
    square: place("Piazza della Santissima Annunziata", "Piazza della Santissima Annunziata, Firenze", 43.7764, 11.2608),
    park: place("Parco delle Cascine", "Piazzale delle Cascine, Firenze", 43.7838, 11.2175),
    library: place("Biblioteca delle Oblate", "Via dell'Oriuolo 24, Firenze", 43.7722, 11.2601),
    market: place("Mercato di Sant'Ambrogio", "Piazza Lorenzo Ghiberti, Firenze", 43.7706, 11.2668),
    palace: place("Palazzo Medici Riccardi", "Via Cavour 3, Firenze", 43.7752, 11.2556),
  },
  milano: {
    square: place("Piazza dei Mercanti", "Piazza dei Mercanti, Milano", 45.4647, 9.1877),
    park: place("Parco Sempione", "Piazza Sempione, Milano", 45.4727, 9.177),
    library: place("Biblioteca Sormani", "Corso di Porta Vittoria 6, Milano", 45.4618, 9.198),
    market: place("Mercato Wagner", "Piazza Riccardo Wagner, Milano", 45.4683, 9.1553),
    palace: place("Palazzo Reale", "Piazza del Duomo 12, Milano", 45.463, 9.1912),
  },
  roma: {
    square: place("Piazza di Santa Maria in Trastevere", "Piazza di Santa Maria in Trastevere, Roma", 41.8895, 12.4705),
    park: place("Villa Borghese", "Piazza di Siena, Roma", 41.9137, 12.487),
    library: place("Biblioteca Nazionale Centrale", "Viale Castro Pretorio 105, Roma", 41.9068, 12.5075),
    market: place("Mercato di Testaccio", "Via Aldo Manuzio 66/b, Roma", 41.8778, 12.4738),
    palace: place("Palazzo delle Esposizioni", "Via Nazionale 194, Roma", 41.8995, 12.4901),
  },
  torino: {
    square: place("Piazza Carignano", "Piazza Carignano, Torino", 45.069, 7.685),
    park: place("Parco del Valentino", "Corso Massimo d'Azeglio, Torino", 45.0548, 7.6866),
    library: place("Biblioteca Nazionale Universitaria", "Piazza Carlo Alberto 3, Torino", 45.0683, 7.687),
    market: place("Mercato di Porta Palazzo", "Piazza della Repubblica, Torino", 45.0768, 7.6838),
    palace: place("Palazzo Madama", "Piazza Castello, Torino", 45.071, 7.686),
  },
  napoli: {
    square: place("Piazza San Domenico Maggiore", "Piazza San Domenico Maggiore, Napoli", 40.8485, 14.2549),
    park: place("Villa Comunale", "Riviera di Chiaia, Napoli", 40.833, 14.235),
    library: place("Biblioteca Nazionale", "Piazza del Plebiscito 1, Napoli", 40.8364, 14.251),
    market: place("Mercato della Pignasecca", "Via Pignasecca, Napoli", 40.8455, 14.2482),
    palace: place("Maschio Angioino", "Via Vittorio Emanuele III, Napoli", 40.8384, 14.2527),
  },
  genova: {
    square: place("Piazza De Ferrari", "Piazza Raffaele De Ferrari, Genova", 44.4072, 8.934),
    park: place("Parco dell'Acquasola", "Viale IV Novembre, Genova", 44.4088, 8.94),
    library: place("Biblioteca Berio", "Via del Seminario 16, Genova", 44.4042, 8.9372),
    market: place("Mercato Orientale", "Via XX Settembre 75r, Genova", 44.4058, 8.942),
    palace: place("Palazzo Ducale", "Piazza Giacomo Matteotti 9, Genova", 44.4073, 8.9328),
  },
  palermo: {
    square: place("Piazza Bellini", "Piazza Bellini, Palermo", 38.1151, 13.3628),
    park: place("Villa Giulia", "Via Lincoln, Palermo", 38.1135, 13.3757),
    library: place("Biblioteca Comunale di Casa Professa", "Piazza Brunaccini 2, Palermo", 38.1126, 13.3616),
    market: place("Mercato del Capo", "Via Porta Carini, Palermo", 38.12, 13.3535),
    palace: place("Palazzo Sant'Elia", "Via Maqueda 81, Palermo", 38.1122, 13.3642),
  },
  venezia: {
    square: place("Campo Santa Margherita", "Campo Santa Margherita, Venezia", 45.4343, 12.3236),
    park: place("Parco delle Rimembranze", "Sant'Elena, Venezia", 45.4262, 12.3625),
    library: place("Biblioteca Marciana", "Piazzetta San Marco 7, Venezia", 45.4333, 12.3394),
    market: place("Mercato di Rialto", "Campo de la Pescaria, Venezia", 45.4397, 12.3345),
    palace: place("Ca' Pesaro", "Santa Croce 2076, Venezia", 45.4411, 12.3315),
  },
};
