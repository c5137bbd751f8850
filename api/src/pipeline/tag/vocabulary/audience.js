export const AUDIENCE = {
  children: {
    sure: `(per|a|ai|alle|per i|per le|per soli|dedicato ai|dedicata ai|rivolto a|rivolto ai|rivolti a) (bambini|bambine|bambin|bimbi|bimbe|piu piccoli|piu piccini|piccoli|piccolissimi),
      for (kids|children|toddlers), fur kinder, teatro (ragazzi|per ragazzi|bambini), (per|all) (l |)infanzia, prima infanzia, nati per (leggere|la musica),
      lettur(a|e) animat(a|e), ora del racconto, storytime, story time, kamishibai, centr(o|i) estiv(o|i), camp(o|i) estiv(o|i), summer camp, fantateatro,
      stagione junior, scuol(a|e) (primaria|primarie|dell infanzia), piccoli (lettori|artisti|esploratori|scienziati|chef|spettatori)`,
    likely: `bambin(i|e|), bimb(i|e), kids, kinder, baby, junior, piu piccoli, piccolissimi, neonati, per ragazz(i|e), cappuccetto rosso, tre porcellini,
      gatto con gli stivali, hansel e gretel, brutto anatroccolo, musicanti di brema, biancaneve, pollicino`,
    hint: `children, fiab(a|e), favol(a|e), filastrocche, pinocchio, cenerentola, peter pan, aladino, orco, lupo, gnomi, folletti, draghi, merenda, rodari, piccoli`,
  },
  families: {
    sure: `(per|alle|per le|per tutte le|dedicato alle) famiglie, (per tutta la|formato|in) famiglia, (bambini|bambine|bimbi) e (famiglie|genitori|adulti), (adulti|genitori|famiglie) (e|con) (bambini|bambine|figli|bimbi),
      grandi e (piccini|piccoli), family (friendly|day|show|lab), for families, for the whole family, teatro famiglie, truccabimbi, gonfiabili, baby dance, babbo natale, befana,
      (area|spazio|animazione|giochi|attivita) (per |)(bimbi|bambini), burattin(i|o), dolcetto o scherzetto`,
    likely: `famiglie, families, family, (per|di) tutte le eta, marionette, film d animazione, carton(e|i) animat(o|i), disney, pixar, clown, bolle di sapone,
      caccia al tesoro, fagiolino, sganapino, elfi, fattoria didattica`,
    hint: `genitori, circo, pupazzi, halloween, carnevale, animazione`,
  },
  online: {
    sure: `(evento|incontro|incontri|conferenza|corso|laboratorio|presentazione|solo|esclusivamente|edizione|modalita|mostra|visita|lezione) (online|on line|in streaming),
      online (event|talk|workshop|only), webinar, su zoom, piattaforma (zoom|meet|teams), (tour|visita|mostra) virtuale, videoconferenza`,
    likely: `diretta (streaming|facebook|fb|youtube|instagram), in streaming, livestream`,
  },
};
