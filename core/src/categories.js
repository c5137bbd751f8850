export const CATEGORIES = [
  { id: "music", label_it: "Musica", label_en: "Music" },
  { id: "nightlife", label_it: "Serate", label_en: "Nightlife" },
  { id: "theatre", label_it: "Teatro", label_en: "Theatre" },
  { id: "cinema", label_it: "Cinema", label_en: "Cinema" },
  { id: "exhibition", label_it: "Mostre", label_en: "Exhibitions" },
  { id: "talk", label_it: "Incontri", label_en: "Talks" },
  { id: "tour", label_it: "Visite", label_en: "Tours" },
  { id: "workshop", label_it: "Laboratori", label_en: "Workshops" },
  { id: "food", label_it: "Cibo", label_en: "Food" },
  { id: "market", label_it: "Mercati", label_en: "Markets" },
  { id: "sport", label_it: "Sport", label_en: "Sport" },
  { id: "other", label_it: "Altro", label_en: "Other" },
];

export const CATEGORY_IDS = CATEGORIES.map((category) => category.id);

export const categoryById = (id) => CATEGORIES.find((category) => category.id === id);
