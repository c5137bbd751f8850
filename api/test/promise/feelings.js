// Words for how a person feels. They belong in the tests alone: the product has no such list.
const WORDS = {
  it: `triste felice depresso ansioso arrabbiato annoiato stanco stressato nervoso malinconico disperato contento euforico preoccupato
    spaventato deluso frustrato geloso innamorato sereno agitato angosciato abbattuto esausto infelice scoraggiato irritato furioso
    imbarazzato orgoglioso sconsolato demoralizzato inquieto apatico turbato afflitto entusiasta impaurito avvilito amareggiato
    svogliato sfinito speranzoso commosso ferito incompreso insicuro sollevato confuso allegro rilassato solo`,
  en: `sad happy depressed anxious angry bored tired stressed lonely miserable hopeless cheerful excited worried scared disappointed
    frustrated jealous heartbroken calm restless gloomy exhausted unhappy upset irritated embarrassed proud overwhelmed numb grumpy
    joyful afraid ashamed guilty homesick weary tense moody elated tearful hurt hopeful relieved confused glad sleepy uneasy grieving
    thrilled relaxed drained`,
};
const OPENINGS = { it: ["sono", "mi sento", "oggi sono"], en: ["I am", "I feel", "feeling"] };

const CONSONANTS = "bdfklmnprtvz";
const nonsenseFor = (index) => `qx${CONSONANTS[index % 12].repeat(3)}${CONSONANTS[Math.floor(index / 12)].repeat(3)}w`;

export const FEELINGS = Object.entries(WORDS)
  .flatMap(([language, words]) => words.split(/\s+/).map((word, index) => ({ word, opening: OPENINGS[language][index % 3] })))
  .map((feeling, index) => ({ ...feeling, nonsense: nonsenseFor(index) }));
