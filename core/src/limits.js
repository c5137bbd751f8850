/** Sizes that the forms and the server both hold to. Lengths are in characters, after trimming. */
export const LIMITS = {
  email: 254,
  passwordMin: 8,
  passwordMax: 200,
  nicknameMin: 3,
  nicknameMax: 20,
  queryMin: 2,
  queryMax: 120,
  pageDefault: 50,
  pageMax: 500,
  excerpt: 300,
  summaryWords: 60,
  saves: 2000,
  planTitle: 120,
  planMembers: 12,
  proposal: 500,
  message: 2000,
};
