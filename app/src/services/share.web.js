/** Opens the browser's share sheet, or copies where it has none, as on most desktops. Resolves to "shared" or "copied". */
export async function shareText(text) {
  if (!navigator.share) return navigator.clipboard.writeText(text).then(() => "copied");
  await navigator.share({ text }).catch((error) => error.name === "AbortError" || Promise.reject(error));
  return "shared";
}
