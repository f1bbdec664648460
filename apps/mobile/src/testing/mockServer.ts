import { setImmediate } from "node:timers/promises";

import { http, HttpResponse, type JsonBodyType } from "msw";
import { setupServer } from "msw/native";

import { buildAdminOverview } from "./adminBuilders";
import { buildCurrentUser, buildExternalLinks, buildGroup, buildPage } from "./builders";

export const API_URL = "http://127.0.0.1:9";

const MAX_EVENT_LOOP_TURNS = 100;

type Method = "get" | "post" | "put" | "patch" | "delete";
type MockResponse = JsonBodyType | Response;

export interface RecordedRequest {
  body: unknown;
  query: Record<string, string>;
  authorization: string | null;
}

// What the tabs and the post screens always request, for an employee in an empty store.
const DEFAULT_RESPONSES = {
  "/broadcasts/open-count": { broadcastCount: 0 },
  "/me": buildCurrentUser(),
  "/me/external-links": buildExternalLinks(),
  "/me/follow-up-count": { postCount: 0 },
  "/me/group-counts": buildPage([]),
  "/me/help-memberships": buildPage([]),
  "/admin/overview": buildAdminOverview(),
  "/groups": buildPage([buildGroup()]),
  "/groups/:groupId/members": buildPage([]),
  "/groups/:groupId/posts": buildPage([]),
  "/groups/:groupId/tags": buildPage([]),
  "/notices/unread-count": { unreadCount: 0 },
  "/link-settings": { mysteryShopperUrl: null, surveyResultsUrl: null, supervisorUrl: null },
  "/posts/:postId/comments": buildPage([]),
  "/rooms": buildPage([]),
};

export const mockServer = setupServer(
  ...Object.entries(DEFAULT_RESPONSES).map(([path, body]) =>
    http.get(API_URL + path, () => HttpResponse.json(body)),
  ),
);

const openRequests = new Set<Request>();
mockServer.events.on("request:start", ({ request }) => void openRequests.add(request));
mockServer.events.on("request:end", ({ request }) => void openRequests.delete(request));

const pendingResolvers: ((response: Response) => void)[] = [];

function listOpenUrls() {
  // msw reports no end for an aborted request.
  return [...openRequests].filter(({ signal }) => !signal.aborted).map(({ url }) => url);
}

/** Fails every pending response, and returns once the app has no request in flight. */
export async function settleRequests() {
  for (let turn = 0; turn < MAX_EVENT_LOOP_TURNS; turn++) {
    pendingResolvers.splice(0).forEach((resolve) => resolve(buildNetworkError()));
    await setImmediate();
    if (listOpenUrls().length === 0) break;
  }
  const openUrls = listOpenUrls();
  openRequests.clear();
  if (openUrls.length > 0) throw new Error(`Requests outlived the test: ${openUrls.join(", ")}`);
}

/** Answers `method path` for the current test, and returns a list that collects its requests. */
export function mockEndpoint(
  method: Method,
  path: string,
  response:
    MockResponse | ((request: RecordedRequest) => MockResponse | Promise<MockResponse>) = null,
): RecordedRequest[] {
  const requests: RecordedRequest[] = [];

  mockServer.use(
    http[method](API_URL + path, async ({ request }) => {
      const recordedRequest = {
        body: await request.json().catch(() => undefined),
        query: Object.fromEntries(new URL(request.url).searchParams),
        authorization: request.headers.get("Authorization"),
      };
      requests.push(recordedRequest);
      const result = typeof response === "function" ? await response(recordedRequest) : response;
      return result instanceof Response ? result.clone() : HttpResponse.json(result);
    }),
  );
  return requests;
}

export function buildErrorResponse(
  status: number,
  code: string,
  message = code,
  field: string | null = null,
): Response {
  return HttpResponse.json({ code, message, field }, { status });
}

export function buildNetworkError(): Response {
  return HttpResponse.error();
}

/** Leaves a request unanswered until the end of the test. */
export function buildPendingResponse(): Promise<Response> {
  return new Promise((resolve) => pendingResolvers.push(resolve));
}
