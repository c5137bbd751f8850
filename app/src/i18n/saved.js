export default { it: {}, en: {} };
