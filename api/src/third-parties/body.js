/** A response's bytes, or null past `maxBytes`. They are counted after decompression, since a stated length may be missing or untrue. */
export async function bodyWithin(response, maxBytes) {
  if (response.headers.get("content-length") > maxBytes) return null;
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    if ((size += chunk.length) > maxBytes) return null;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
