export async function startRealtime() {
  return { attach() {}, async close() {} };
}
