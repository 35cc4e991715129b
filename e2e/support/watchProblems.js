const LOCAL_PROTOCOLS = ['data:', 'blob:'];

/** Calls `onProblem(text)` for each uncaught error and each request that leaves `serverUrl`. */
export function watchProblems(browserContext, serverUrl, onProblem) {
  const checkHost = request => {
    const { protocol, host } = new URL(request.url());
    if (
      !LOCAL_PROTOCOLS.includes(protocol) &&
      host !== new URL(serverUrl).host
    ) {
      onProblem(`Request to another host: ${request.url()}`);
    }
  };
  browserContext.on('request', checkHost);
  browserContext.on('page', page => page.on('websocket', checkHost));
  browserContext.on('weberror', webError => {
    const { stack, message } = webError.error();
    onProblem(`Page error: ${stack || message}`);
  });
}
