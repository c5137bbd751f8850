// A week in Bologna, as rows of the `table` format, around the tests' Friday 14 May 2027 at 17:00.
const row = (title, category, starts_at, description, more) => {
  const id = title.toLowerCase().replaceAll(" ", "-");
  return {
    id,
    title,
    category,
    starts_at,
    description,
    venue_name: `Sala ${title.split(" ").at(-1)}`,
    source_url: `https://example.org/${id}`,
    ...more,
  };
};

const play = "Spettacolo teatrale in due atti, con la regia della compagnia.";

export const WEEK = [
  row("Commedia degli specchi", "theatre", "2027-05-14T21:00", play, {
    ends_at: "2027-05-14T23:00",
    address: "Via Zamboni 1",
    lat: 44.495,
    lon: 11.348,
  }),
  row("Film della sera", "cinema", "2027-05-14T19:00", "Proiezione del film in versione restaurata."),
  row("Monologo del faro", "theatre", "2027-05-14T22:00", play),
  row("Tragedia del ponte", "theatre", "2027-05-14T22:30", play),
  row("Quartetto in concerto", "music", "2027-05-14T18:00", "Concerto di musica classica per quartetto d'archi."),
  row("Conferenza sulle stelle", "talk", "2027-05-14T16:30", "Conferenza e dibattito.", { ends_at: "2027-05-14T19:00" }),
  row("Presentazione del libro", "talk", "2027-05-14", "L'autrice presenta il suo libro."),
  row("Mostra di fotografia", "exhibition", "2027-03-01", "Mostra al museo.", { ends_at: "2027-06-30" }),
  row("DJ set notturno", "nightlife", "2027-05-15T00:30", "DJ set e festa fino al mattino."),
  row("Opera del sabato", "theatre", "2027-05-15T20:00", play),
  row("Laboratorio di ceramica", "workshop", "2027-05-25T18:00", "Laboratorio pratico al tornio."),
  ...Array.from({ length: 60 }, (_, index) =>
    row(`Incontro numero ${index + 101}`, "talk", `2027-05-16T18:${String(index).padStart(2, "0")}`, "Conferenza."),
  ),
];
