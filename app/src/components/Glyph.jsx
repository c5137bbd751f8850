import { memo } from "react";

/** An icon that is redrawn only when it changes. Its paths cost more than the rest of a card. */
export const Glyph = memo(function Glyph({ icon: Icon, ...props }) {
  return <Icon {...props} />;
});
