/** A Friday evening. */
export const CLOCK = "2027-05-14T18:00:00+02:00";
export const TODAY = CLOCK.slice(0, 10);

/** Set in full, so that nothing in the developer's own environment reaches a test. */
export const TEST_SETTINGS = {
  NODE_ENV: "test",
  HOST: "127.0.0.1",
  PORT: "0",
  CLOCK,
  RATE_LIMITS: "off",
  PUBLIC_URL: "",
  SMTP_URL: "",
  SUMMARY_URL: "",
  SOURCES_FILE: "",
};

/** A row of the `table` format. Each has a venue of its own, so that none is merged with another. */
export const listing = (id, fields = {}) => ({
  id,
  title: `Serata ${id}`,
  starts_at: `${TODAY}T21:00`,
  venue_name: `Sala ${id}`,
  source_url: `https://example.org/${id}`,
  ...fields,
});
