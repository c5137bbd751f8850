// Exhibitions.

export const shopSigns = {
  key: "shop-signs",
  title: "Insegne: mostra fotografica sulle botteghe",
  category: "exhibition",
  place: "palace",
  description:
    "Sessanta fotografie in bianco e nero ritraggono le insegne di botteghe che non esistono più. La mostra accosta ogni scatto a un'immagine dello stesso angolo com'è oggi. L'esposizione occupa tre sale silenziose, con panche e didascalie in italiano e in inglese.",
  description_en:
    "Sixty black-and-white photographs show the signs of shops that no longer exist. The exhibition sets each beside a picture of the same corner today. It fills three quiet rooms, with benches and captions in Italian and English.",
  summary: {
    it: "Sessanta fotografie di insegne scomparse, ognuna accanto allo stesso angolo com'è oggi.",
    en: "Sixty photographs of vanished shop signs, each beside the same corner as it is today.",
  },
};

export const herbaria = {
  key: "herbaria",
  title: "Erbari: mostra di disegni botanici",
  category: "exhibition",
  place: "university",
  description:
    "Quattro secoli di piante disegnate dal vero, dalle xilografie dei primi erbari agli acquerelli dell'Ottocento. La mostra espone i fogli in luce bassa per proteggerne i colori, e mette a disposizione lenti per osservare i particolari. L'ultima sala raccoglie i taccuini dei disegnatori.",
  description_en:
    "Four centuries of plants drawn from life, from the woodcuts of the first herbals to nineteenth-century watercolours. The exhibition keeps the sheets in low light to protect their colours, and lends magnifiers for the details. The last room holds the artists' notebooks.",
  summary: {
    it: "Quattro secoli di illustrazione botanica, da osservare con la lente, più i taccuini dei disegnatori.",
    en: "Four centuries of botanical illustration to study through a magnifier, along with the artists' notebooks.",
  },
};

export const paperLight = {
  key: "paper-light",
  title: "Carta e luce: mostra di sculture",
  category: "exhibition",
  place: "museum",
  description:
    "Venti sculture di carta piegata pendono dal soffitto del museo e si muovono appena al passaggio delle persone. La mostra non ha un ordine da seguire: le opere cambiano con il punto di vista e con le ombre che gettano sulle pareti. Ci si può fermare quanto si vuole.",
  description_en:
    "Twenty folded-paper sculptures hang from the museum's ceiling and stir as people pass. The exhibition has no set order: the works change with where you stand and with the shadows that they cast on the walls. Stay as long as you like.",
  summary: {
    it: "Venti sculture di carta sospese e le loro ombre, da guardare nell'ordine e con i tempi che si preferiscono.",
    en: "Twenty hanging paper sculptures and their shadows, to see in any order and at your own pace.",
  },
};
