import { typeScale } from "@/theme/tokens";
import { PlainText } from "./plain";

const VARIANTS = {
  title: { size: "text-2xl", weight: "bold", tone: "heading" },
  section: { size: "text-xl", weight: "semibold", tone: "heading" },
  lead: { size: "text-lg", weight: "semibold", tone: "heading" },
  label: { size: "text-base", weight: "semibold", tone: "title" },
  body: { size: "text-base", weight: "regular", tone: "body" },
  small: { size: "text-sm", weight: "regular", tone: "body" },
  caption: { size: "text-xs", weight: "regular", tone: "body" },
};
const WEIGHTS = { regular: "font-regular", semibold: "font-semibold", bold: "font-bold" };
const TONES = {
  heading: "text-heading",
  title: "text-title",
  body: "text-body",
  link: "text-link",
  onBand: "text-on-band",
  weekend: "text-weekend",
  onSuccess: "text-on-success",
  onError: "text-on-error",
  onWarning: "text-on-warning",
  red: "text-red",
};

/** Props for a caption under an icon in a box of fixed width. Like those of the system's tab bars, it keeps its size when text grows. */
export const FIXED_CAPTION = { allowFontScaling: false, style: { fontSize: typeScale.xs[0], lineHeight: typeScale.xs[1] } };

/** `heading` is a level, from 1. Size, weight and colour come from the props, and `className` is for layout. */
export function Text({ variant = "body", weight, tone, heading, className = "", ...props }) {
  const look = VARIANTS[variant];
  return (
    <PlainText
      {...(heading && { role: "heading", "aria-level": heading })}
      className={`${look.size} ${WEIGHTS[weight ?? look.weight]} ${TONES[tone ?? look.tone]} ${className}`}
      {...props}
    />
  );
}
