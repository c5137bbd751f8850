// Concerts and nights out.

export const jazzTrio = {
  key: "jazz-trio",
  title: "Jazz all'aperto: trio sotto le stelle",
  category: "music",
  place: "square",
  from: "21:30",
  to: "00:00",
  description:
    "Pianoforte, contrabbasso e batteria suonano all'aperto in un concerto jazz in due parti. La prima è fatta di standard e ballate, la seconda di brani originali che lasciano molto spazio all'improvvisazione. Le sedie sono disposte a semicerchio e l'amplificazione è ridotta al minimo.",
  description_en:
    "Piano, double bass and drums play an outdoor jazz concert in two sets. The first is all standards and ballads; the second is original pieces with plenty of room to improvise. The chairs are set in a half circle and amplification is kept to a minimum.",
  summary: {
    it: "Un trio jazz suona all'aperto, quasi in acustico: prima standard e ballate, poi brani originali e improvvisazione.",
    en: "A jazz trio plays outdoors, almost unamplified: standards and ballads first, then originals and improvisation.",
  },
};

export const jazzStrings = {
  key: "jazz-strings",
  title: "Jazz all'aperto: chitarre manouche",
  category: "music",
  place: "park",
  from: "21:45",
  to: "00:00",
  description:
    "Due chitarre, un violino e un contrabbasso portano nel parco il jazz della Parigi degli anni Trenta. Il concerto è acustico e si ascolta all'aperto, seduti intorno ai musicisti, che tra un valzer e una ballata spiegano da dove viene ogni brano. Conviene portare una coperta.",
  description_en:
    "Two guitars, a violin and a double bass bring the jazz of 1930s Paris to the park. The concert is acoustic and outdoors, with the audience seated around the players, who explain where each waltz and ballad comes from. A blanket is worth bringing.",
  summary: {
    it: "Jazz manouche in acustico nel parco, con chitarre, violino e contrabbasso. Si ascolta seduti intorno ai musicisti.",
    en: "Acoustic manouche jazz in the park, on guitars, violin and double bass. You listen seated around the players.",
  },
};

export const jazzVoice = {
  key: "jazz-voice",
  title: "Jazz all'aperto: voce e sassofono",
  category: "music",
  place: "garden",
  from: "22:00",
  to: "00:00",
  description:
    "Una voce e un sassofono tenore rileggono in chiave jazz la canzone italiana del dopoguerra, accompagnati soltanto da un contrabbasso. Il concerto si tiene all'aperto, sotto i platani del parco, con tempi lenti e lunghi assoli. L'ultimo brano viene scelto dal pubblico.",
  description_en:
    "A singer and a tenor saxophone rework post-war Italian songs as jazz, with only a double bass behind them. The concert is held outdoors, under the park's plane trees, with slow tempos and long solos. The audience chooses the last number.",
  summary: {
    it: "Canzoni italiane del dopoguerra rilette in jazz per voce, sassofono e contrabbasso, all'aperto sotto i platani.",
    en: "Post-war Italian songs reworked as jazz for voice, saxophone and double bass, outdoors under the plane trees.",
  },
};

export const quartet = {
  key: "quartet",
  title: "Quartetto d'archi: Haydn e Ravel",
  category: "music",
  place: "palace",
  from: "20:30",
  to: "22:00",
  description:
    "Un concerto di musica da camera che accosta due quartetti d'archi lontani più di un secolo. Si comincia con la chiarezza classica di Haydn e si prosegue, dopo una breve pausa, con i colori e i pizzicati di Ravel. La sala è piccola e si siede a pochi passi dagli strumenti.",
  description_en:
    "A chamber concert that pairs two string quartets written more than a century apart. It opens with the classical clarity of Haydn and moves, after a short interval, to the colours and pizzicatos of Ravel. The room is small, and you sit a few steps from the instruments.",
  summary: {
    it: "Due quartetti d'archi, di Haydn e di Ravel, in una sala piccola dove si siede vicino agli strumenti.",
    en: "Two string quartets, by Haydn and Ravel, in a small room where you sit close to the instruments.",
  },
};

export const vinyl = {
  key: "vinyl",
  title: "Solo vinile: DJ set funk e disco",
  category: "nightlife",
  place: "hall",
  from: "22:00",
  to: "02:00",
  description:
    "Una festa con due giradischi e nessun computer. Il DJ set parte dal funk degli anni Settanta, passa per la disco italiana e arriva alla house quando la pista è piena. Si balla in piedi nel salone grande, a volume alto, fino all'ultimo disco.",
  description_en:
    "A party with two turntables and no laptop. The DJ set starts from seventies funk, passes through Italian disco and reaches house once the floor is full. Dancing is in the great hall, at full volume, until the last record.",
  summary: {
    it: "Si balla fino a tardi con un DJ set tutto in vinile, dal funk alla disco italiana alla house.",
    en: "Dance until late to an all-vinyl DJ set that runs from funk through Italian disco to house.",
  },
};

export const garage = {
  key: "garage",
  title: "Tre band, un palco: rock dal vivo",
  category: "music",
  place: "hall",
  from: "21:30",
  to: "00:30",
  description:
    "Tre giovani band si passano lo stesso palco in un concerto rock senza pause. Si va dal garage al punk fino all'indie cantato in italiano, con quaranta minuti a testa e un pezzo finale suonato da tutti. Posti solo in piedi, e tappi per le orecchie all'entrata.",
  description_en:
    "Three young bands share one stage in a rock gig with no breaks. It goes from garage to punk to indie sung in Italian, with forty minutes each and a closing song played by everyone. Standing only, with earplugs at the door.",
  summary: {
    it: "Garage, punk e indie italiano da tre band giovani, una dopo l'altra. Si sta in piedi e il volume è alto.",
    en: "Garage, punk and Italian indie from three young bands, back to back. It is standing only, and loud.",
  },
};

export const balkan = {
  key: "balkan",
  title: "Festa balcanica: si balla fino a tardi",
  category: "nightlife",
  place: "palace",
  from: "22:00",
  to: "01:00",
  description:
    "Dodici trombe e due tamburi trasformano il salone in una pista da ballo. La band suona in mezzo alla gente, senza palco, e accelera a ogni pezzo. Quando i musicisti riprendono fiato la festa continua con un DJ set di ska e cumbia.",
  description_en:
    "Twelve horns and two drums turn the hall into a dance floor. The brass band plays in the middle of the crowd, with no stage, and speeds up with every tune. While the players catch their breath, the party carries on with a DJ set of ska and cumbia.",
  summary: {
    it: "Una band balcanica suona tra la gente e fa ballare tutta la sala; nelle pause, ska e cumbia.",
    en: "A Balkan brass band plays among the crowd and sets the whole room dancing, with ska and cumbia in the breaks.",
  },
};

export const smallHours = {
  key: "small-hours",
  title: "Ore piccole: DJ set techno e house",
  category: "nightlife",
  place: "hall",
  from: "00:30",
  to: "04:00",
  description:
    "Il party comincia quando gli altri finiscono. Un solo DJ set, lungo tutta la notte, sale poco a poco dalla house più morbida alla techno, con proiettori di luce puntati sulle travi del soffitto. Si balla senza interruzioni e l'acqua è a disposizione di tutti.",
  description_en:
    "This party starts when the others finish. A single night-long DJ set climbs slowly from soft house to techno, with lights trained on the ceiling beams. The dancing never stops, and there is water for everyone.",
  summary: {
    it: "Un unico DJ set notturno che sale dalla house alla techno, da ballare senza interruzioni.",
    en: "One night-long DJ set that climbs from house to techno, with no break in the dancing.",
  },
};
