/** Treats an empty JSON body as no body: many clients always send the content type. */
export const addJsonParser = app => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      text.trim() === '' ? done(null) : parseJson(request, text, done),
  );
};
