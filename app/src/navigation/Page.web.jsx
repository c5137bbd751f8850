import { useIsFocused } from "@react-navigation/native";

/** Keeps a screen that is mounted but out of sight out of the keyboard's reach too. */
export function Page({ children }) {
  return (
    <div inert={!useIsFocused()} style={{ display: "flex", flexDirection: "column", flex: 1, minHeight: 0 }}>
      {children}
    </div>
  );
}
