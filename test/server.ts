import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
/** A method and a path in which `:name` matches one segment, such as `GET /events/:id`. */
type Route = `${Method} /${string}`;

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  authorization: string | undefined;
  body: unknown;
}

export class Reply {
  constructor(
    readonly status: number,
    readonly body?: unknown,
  ) {}
}

/** A `Reply`, a JSON body for status 200, or null for status 204. */
type Result = Reply | object | null;
type Handler = (request: RecordedRequest) => Result | Promise<Result>;

/** Closes the connection without a response, as an unreachable server does. */
export const NETWORK_FAILURE = new Reply(0);

export function createErrorReply(status: number, code: string, details: object = {}): Reply {
  return new Reply(status, { code, message: code, ...details });
}

let handlers: { route: Route; handler: Handler }[] = [];
let requests: RecordedRequest[] = [];

function matchesRoute(route: Route, { method, path }: RecordedRequest): boolean {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(`${method} ${path}`);
}

function toReply(result: Result): Reply {
  if (result instanceof Reply) return result;
  return result === null ? new Reply(204) : new Reply(200, result);
}

async function readRequest(message: IncomingMessage): Promise<RecordedRequest> {
  const url = new URL(message.url ?? '', 'http://localhost');
  const body = await text(message);
  return {
    method: message.method ?? '',
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    authorization: message.headers.authorization,
    body: body ? JSON.parse(body) : undefined,
  };
}

async function handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
  const request = await readRequest(message);
  requests.push(request);
  const match = handlers.find(({ route }) => matchesRoute(route, request));
  const reply = match
    ? toReply(await match.handler(request))
    : createErrorReply(501, 'route_not_defined');
  if (reply === NETWORK_FAILURE) {
    response.destroy();
    return;
  }
  response.writeHead(reply.status, { 'Content-Type': 'application/json', Connection: 'close' });
  response.end(JSON.stringify(reply.body));
}

const httpServer = createServer((message, response) => {
  // Reading the body rejects when the app aborts a request.
  handleRequest(message, response).catch(() => response.destroy());
});

/** Answers with what a test defined and records every request. It holds none of the API's rules. */
export const server = {
  httpServer,

  /** The latest definition of a route wins. */
  on(route: Route, result: Handler | Result): void {
    const handler = typeof result === 'function' ? (result as Handler) : () => result;
    handlers.unshift({ route, handler });
  },

  /** Leaves requests to `route` unanswered until the returned function is called. */
  hold(route: Route): (result: Result) => void {
    let release: (result: Result) => void;
    const pendingResult = new Promise<Result>((resolve) => (release = resolve));
    server.on(route, () => pendingResult);
    return (result) => release(result);
  },

  getRequests(route: Route): RecordedRequest[] {
    return requests.filter((request) => matchesRoute(route, request));
  },

  getBodies(route: Route): unknown[] {
    return server.getRequests(route).map(({ body }) => body);
  },

  hasRoute(route: Route): boolean {
    return handlers.some((definition) => definition.route === route);
  },

  reset(): void {
    handlers = [];
    requests = [];
    httpServer.closeAllConnections();
  },

  /** Resolves to the base URL. */
  async start(): Promise<string> {
    await new Promise<void>((resolve) => httpServer.listen(0, '127.0.0.1', resolve));
    return `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  },

  stop(): void {
    httpServer.close();
    httpServer.closeAllConnections();
  },
};
