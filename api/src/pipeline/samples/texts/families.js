// Events for children.

export const treasureHunt = {
  key: "treasure-hunt",
  title: "Caccia al tesoro per bambini tra gli alberi",
  category: "other",
  place: "park",
  description:
    "Una caccia al tesoro nel parco per bambini dai 5 ai 10 anni e per le loro famiglie. Con una mappa disegnata si cercano otto alberi, riconoscendoli dalla corteccia, e ognuno nasconde una lettera della parola finale. Si parte quando si vuole e basta circa un'ora.",
  description_en:
    "A treasure hunt in the park for children aged 5 to 10 and their families. With a drawn map they look for eight trees, telling them by their bark, and each hides one letter of the final word. Start when you like; it takes about an hour.",
  summary: {
    it: "Bambini dai 5 ai 10 anni cercano con una mappa otto alberi e una parola segreta. Si parte quando si vuole.",
    en: "Children aged 5 to 10 follow a map to eight trees and a secret word. Start whenever you like.",
  },
};

export const cardboardCity = {
  key: "cardboard-city",
  title: "La città di cartone, per bambini e famiglie",
  category: "workshop",
  place: "library",
  description:
    "Scatole, tubi e nastro di carta diventano torri, ponti e case in un laboratorio per bambini dai 4 agli 11 anni. Ogni famiglia aggiunge un pezzo alla città, che cresce sul pavimento per tutta la giornata. Si entra e si esce liberamente, sempre con un adulto.",
  description_en:
    "Boxes, tubes and paper tape become towers, bridges and houses in a workshop for children aged 4 to 11. Each family adds a piece to the city, which grows across the floor all day. Come and go freely, always with an adult.",
  summary: {
    it: "Bambini dai 4 agli 11 anni costruiscono insieme una città di cartone che cresce per tutto il giorno.",
    en: "Children aged 4 to 11 build a cardboard city together, and it grows all day.",
  },
};

export const paintedAnimals = {
  key: "painted-animals",
  title: "Safari tra i dipinti, gioco per bambini",
  category: "other",
  place: "palace",
  description:
    "Leoni, draghi e un cagnolino si nascondono tra i quadri e i soffitti del palazzo. I bambini dai 3 agli 8 anni ricevono un binocolo di cartone e un album, e timbrano ogni animale che trovano. Il gioco è pensato per le famiglie e si fa con i propri tempi.",
  description_en:
    "Lions, dragons and one small dog are hiding in the paintings and ceilings of the palace. Children aged 3 to 8 get cardboard binoculars and an album, and stamp each animal that they find. The game is meant for families, at their own pace.",
  summary: {
    it: "Con binocolo e album, i bambini dai 3 agli 8 anni cercano gli animali nascosti nei dipinti del palazzo.",
    en: "With binoculars and an album, children aged 3 to 8 look for the animals hidden in the palace's paintings.",
  },
};

export const puppets = {
  key: "puppets",
  title: "Burattini per bambini: il drago col raffreddore",
  category: "theatre",
  place: "library",
  from: "16:30",
  to: "17:30",
  description:
    "Un drago non riesce più a sputare fuoco, e tutto il paese cerca il rimedio. Uno spettacolo di burattini per bambini dai 3 anni, che suggeriscono le cure ad alta voce. Alla fine le famiglie possono guardare dietro la baracca e provare a muovere i personaggi.",
  description_en:
    "A dragon can no longer breathe fire, and the whole village looks for a remedy. It is a puppet show for children from 3, who call out their cures. Afterwards families can look behind the booth and try moving the characters.",
  summary: {
    it: "Burattini per bambini dai 3 anni, che aiutano un drago a guarire e poi scoprono il retro della baracca.",
    en: "A puppet show where children from 3 help to cure a dragon, then see behind the booth.",
  },
};
