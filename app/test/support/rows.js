// Whole replies, for tests to vary.
export const NOW = "2027-05-14T17:00:00+02:00";

export const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;

export const eventOf = (number, fields) => ({
  id: idOf(number),
  title: `Serata ${number}`,
  description: "",
  category: "music",
  tags: [],
  city_id: "bologna",
  venue_name: "Sala grande",
  address: null,
  lat: null,
  lon: null,
  starts_at: "2027-05-14T21:00:00+02:00",
  ends_at: null,
  time_known: true,
  listed_until: "2027-05-15T00:00:00+02:00",
  source_id: String(number),
  source_name: "Agenda",
  source_url: null,
  source_checked_at: NOW,
  sources: [],
  ai_summary: null,
  ai_summary_lang: null,
  summary_kind: null,
  status: "active",
  changed_at: null,
  moods: {},
  mood_evidence: {},
  sample: false,
  ...fields,
});

export const profileOf = (number) => ({
  id: idOf(number),
  nickname: "ada",
  default_city_id: "bologna",
  language: "en",
  searchable: true,
  share_saves: false,
  share_tastes: false,
  created_at: NOW,
});
