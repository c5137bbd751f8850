// Sources with no status field say in the title that an event is off.

const PLAIN_WORD = "annullat[oaie]|rinviat[oaie]|posticipat[oaie]|cancell?ed|postponed";
// These are also in the names of works: "Tempo sospeso", "Rimandati a settembre".
const DOUBTFUL_WORD = "rimandat[oa]|sospes[oa]|cancellat[oa]";
const WORD = `(?:${PLAIN_WORD}|${DOUBTFUL_WORD})`;
const SUBJECT = "(?:l['’]|il |lo |la )?(?:evento|concerto|spettacolo|incontro|data|serata|visita|laboratorio|appuntamento|replica|event|show)(?: è)?";
const CAUSE = "(?: (?:a data|al|all|a|per|causa|in data|to|due)\\b[^|()[\\]:–—-]{0,50}?)?";
const NOTICE = `(?:${SUBJECT} )?${WORD}${CAUSE}`;
const DASH = "(?: ?[|:–—!*/]+ ?| -+ ?|- )";

const FORMS = [
  `^[(\\[*!]+ ?${NOTICE} ?[)\\]*!]+${DASH}?`,
  `${DASH}?[(\\[*]+ ?${NOTICE}!* ?[)\\]*]+$`,
  `(?:${DASH}|[.,] )${NOTICE}[.!]*$`,
  `^[^\\p{L}\\d]{0,4}(?:${SUBJECT} ${WORD}|${PLAIN_WORD}|rimandat[oa]|cancellat[oa])${CAUSE}(?:${DASH}|[.,_] ?|-)`,
  `^[^\\p{L}\\d]{0,4}(?:${SUBJECT} )?(?:annullat[oa]|rinviat[oa]|posticipat[oa]) `,
  `(?:^| )(?:annullat[oaie]|rinviat[oa]|posticipat[oa])${CAUSE}[.!]*$`,
].map((form) => new RegExp(form, "iu"));

// A doubtful word counts too when it alone is in capitals, or when a bar or a dash sets the capitals apart.
const SHOUTED = WORD.toUpperCase();
const SHOUTED_FORMS = [`^${SHOUTED}${DASH}`, `^${SHOUTED} (?=.{0,3}\\p{Ll})`, `(?<=\\p{Ll}.{0,6}) ${SHOUTED}$`].map((form) => new RegExp(form, "u"));

const ANY_WORD = new RegExp(WORD, "i");
const CONDITION = /\b(?:in caso d|se piove|if it rains|in case of|recupero|non (?:è |sarà |viene )?(?:stat[oa] )?(?:annull|rinvi))/i;

/** Whether the title says that the event is off, and the title without that notice, so that it still names the same event. */
export function readCancellation(title) {
  const form = ANY_WORD.test(title) && !CONDITION.test(title) && [...FORMS, ...SHOUTED_FORMS].find((each) => each.test(title));
  if (!form) return { title, cancelled: false };
  const rest = title.replace(form, "").trim();
  // "Concerto annullato" reads better whole than as "Concerto".
  return { title: rest && !new RegExp(`^${SUBJECT}$`, "i").test(rest) ? rest : title, cancelled: true };
}

const OFF_STATUS = new RegExp(`^(?:event ?)?(?:${SUBJECT} )?(?:${WORD}|suspended|called off)`, "i");
const ON_STATUS = /^(?:active|changed|confirmed|tentative|(?:event ?)?(?:re)?scheduled|published|ok|attiv[oa]|confermat[oa]|sold ?out|esaurito|)$/i;

/** "cancelled" or "active" for the word in a status field, and null for a word that is neither. */
export const readStatus = (word) => (OFF_STATUS.test(word) ? "cancelled" : ON_STATUS.test(word) ? "active" : null);
