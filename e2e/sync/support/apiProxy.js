import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { API_URL } from '../../support/environment';

/** Starts an HTTP proxy between one device and the test server, which injects network faults. */
export async function startApiProxy() {
  // `{ route, body, status }` of each request that reached the server.
  const exchanges = [];
  let interceptors = [];

  async function forwardRequest({ method, url, headers: { authorization } }, body) {
    const response = await fetch(`${API_URL}${url}`, {
      method,
      headers: { 'content-type': 'application/json', ...(authorization && { authorization }) },
      body: body || undefined,
    });
    const { status } = response;
    exchanges.push({ route: `${method} ${url}`, body: body && JSON.parse(body), status });
    return { status, body: await response.text() };
  }

  async function createResponse(request) {
    const body = await text(request);
    const sendUpstream = () => forwardRequest(request, body);
    const route = `${request.method} ${request.url}`;
    const interceptor = interceptors.find(
      ({ pattern, count }) => count > 0 && route.match(pattern),
    );
    if (!interceptor) {
      return sendUpstream();
    }
    interceptor.count -= 1;
    return interceptor.handleRequest(sendUpstream);
  }

  const server = createServer(async (request, response) => {
    const result = await createResponse(request).catch((error) => {
      // The device aborted the request before its body was complete.
      if (error.code !== 'ECONNRESET') {
        throw error;
      }
    });
    if (result) {
      response.writeHead(result.status, { connection: 'close' }).end(result.body);
    } else {
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** `handleRequest(sendUpstream)` resolves to `{ status, body }`, or to null to drop the connection. */
  function interceptRequests(pattern, handleRequest, count = 1) {
    interceptors.push({ pattern, handleRequest, count });
  }

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    exchanges,
    countRequests: (pattern) => exchanges.filter(({ route }) => route.match(pattern)).length,
    interceptRequests,
    dropResponse: (pattern) =>
      interceptRequests(pattern, (sendUpstream) => sendUpstream().then(() => null)),
    /** Runs `action` after the server has answered and before the device receives the answer. */
    runBeforeResponse: (pattern, action) =>
      interceptRequests(pattern, (sendUpstream) => sendUpstream().finally(action)),
    failRequests: (pattern, status, code) =>
      interceptRequests(pattern, () => ({ status, body: JSON.stringify({ code }) }), Infinity),
    clearFaults() {
      interceptors = [];
    },
    closeServer: () => server.close(),
  };
}
