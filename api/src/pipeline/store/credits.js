/** A format that only one publisher uses brings that publisher's credit and licence. */
const CREDITS = {
  bologna: { licence: "CC BY 4.0, Comune di Bologna", site: "https://opendata.comune.bologna.it/explore/dataset/eventi-bologna-agenda-cultura/" },
  firenze: { licence: "CC BY 4.0, Comune di Firenze", site: "https://www.feelflorence.it" },
};

/** The `licence` and `url` to store for a source. What the operator gave comes first. */
export const creditOf = ({ format, licence, site }) => ({
  licence: licence ?? CREDITS[format]?.licence ?? null,
  url: site ?? CREDITS[format]?.site ?? null,
});
