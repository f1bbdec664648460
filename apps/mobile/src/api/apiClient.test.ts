import { buildTokens } from "../testing/builders";
import {
  API_URL,
  buildErrorResponse,
  buildNetworkError,
  mockEndpoint,
} from "../testing/mockServer";
import { createApiClient } from "./apiClient";

const NEW_TOKENS = buildTokens({ accessToken: "access-2", refreshToken: "refresh-2" });

function createClientWithExpiredToken() {
  const session = { tokens: buildTokens(), endSession: jest.fn() };
  const client = createApiClient(API_URL, {
    getTokens: () => session.tokens,
    saveTokens: async (tokens) => {
      session.tokens = tokens;
    },
    endSession: session.endSession,
  });
  mockEndpoint("get", "/me", ({ authorization }) =>
    authorization === "Bearer access-2" ? "profile" : buildErrorResponse(401, "invalid_token"),
  );
  return { session, requestProfile: () => client.sendRequest({ url: "/me" }) };
}

it("refreshes once when five requests get 401 together", async () => {
  const { requestProfile } = createClientWithExpiredToken();
  const refreshRequests = mockEndpoint("post", "/auth/refresh", NEW_TOKENS);

  const results = await Promise.all(Array.from({ length: 5 }, requestProfile));

  expect(results).toEqual(Array(5).fill("profile"));
  expect(refreshRequests).toHaveLength(1);
});

it("stays signed in when the refresh response is lost", async () => {
  const { session, requestProfile } = createClientWithExpiredToken();
  mockEndpoint("post", "/auth/refresh", buildNetworkError);
  await expect(requestProfile()).rejects.toThrow();

  mockEndpoint("post", "/auth/refresh", NEW_TOKENS);

  await expect(requestProfile()).resolves.toBe("profile");
  expect(session.endSession).not.toHaveBeenCalled();
});

it.each([
  ["session_expired", "expired"],
  ["session_revoked", "revoked"],
])("ends the session when the refresh answers %s", async (code, expectedReason) => {
  const { session, requestProfile } = createClientWithExpiredToken();
  mockEndpoint("post", "/auth/refresh", buildErrorResponse(401, code));

  await expect(requestProfile()).rejects.toThrow();

  expect(session.endSession).toHaveBeenCalledWith(expectedReason);
});

it("does not repeat a request with another user's token", async () => {
  const { session, requestProfile } = createClientWithExpiredToken();

  const request = requestProfile();
  session.tokens = { ...NEW_TOKENS, userId: "another-user" };

  await expect(request).rejects.toThrow();
});
