/** Encodes `bytes` as the multipart request `{ body, headers }` of POST /photos. */
export const encodeUpload = async (bytes, fileName = 'a.jpg') => {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), fileName);
  const encoded = new Response(form);
  return {
    body: Buffer.from(await encoded.arrayBuffer()),
    headers: Object.fromEntries(encoded.headers),
  };
};
