// OpenStreetMap's property, then those of Bologna's portal and of other councils' street files.
const NAME_KEYS = ["name", "nomevia", "nome", "toponimo"];
const MAX_LENGTH = 60;

const PARTICLE = /^(d|de|di|da|del|dell|della|dello|delle|dei|degli|dal|dall|dalla|al|all|alla|in|e)$/;
const NUMERAL = /^(?=.)x{0,3}(ix|iv|v?i{0,3})$/;

function recase(word, position) {
  if (NUMERAL.test(word)) return word.toUpperCase();
  return position > 0 && PARTICLE.test(word) ? word : word[0].toUpperCase() + word.slice(1);
}

/** A feature's street name, or null. Councils write in capitals, which take a third more room on a map, so those are recased. */
export function streetName(properties) {
  const raw = NAME_KEYS.flatMap((key) => [properties?.[key], properties?.[key.toUpperCase()]]).find((value) => typeof value === "string");
  const name = raw?.trim().replace(/\s+/g, " ");
  if (!name || name.length > MAX_LENGTH) return null;
  return name === name.toUpperCase() ? name.toLowerCase().replace(/\p{L}+/gu, recase) : name;
}
