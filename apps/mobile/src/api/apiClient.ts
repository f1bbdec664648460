import axios, { type AxiosRequestConfig } from "axios";

import { convertToApiError } from "./apiError";
import type { TokenResponse } from "./schema";
import { type AppSocket, createSocket } from "./socket";

const REQUEST_TIMEOUT_MS = 15_000;
const UNAUTHORIZED_STATUS = 401;

export type SessionEndReason = "expired" | "revoked";

export interface TokenCallbacks {
  getTokens(): TokenResponse | null;
  saveTokens(tokens: TokenResponse): Promise<void>;
  endSession(reason: SessionEndReason): Promise<void>;
}

export interface ApiClient {
  baseUrl: string;
  socket: AppSocket;
  /** Sends `config` with the access token, which it refreshes once if the server refuses it. */
  sendRequest<Body>(config: AxiosRequestConfig): Promise<Body>;
  /** Concurrent calls share one request. Only a refusal by the server ends the session. */
  refreshTokens(): Promise<void>;
}

export function createApiClient(baseUrl: string, callbacks: TokenCallbacks): ApiClient {
  // Keep the default XHR adapter: Expo's fetch rejects the `{ uri, name, type }` parts of an upload.
  const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  let pendingRefresh: Promise<void> | null = null;

  async function rotateTokens(): Promise<void> {
    const refreshToken = callbacks.getTokens()?.refreshToken;
    const isSameSession = () => callbacks.getTokens()?.refreshToken === refreshToken;
    try {
      const response = await http.post<TokenResponse>("/auth/refresh", { refreshToken });
      if (isSameSession()) await callbacks.saveTokens(response.data);
    } catch (error) {
      const { status, code } = convertToApiError(error);
      if (status === UNAUTHORIZED_STATUS && code !== "unreachable" && isSameSession()) {
        await callbacks.endSession(code === "session_revoked" ? "revoked" : "expired");
      }
      throw error;
    }
  }

  function refreshTokens(): Promise<void> {
    pendingRefresh ??= rotateTokens().finally(() => (pendingRefresh = null));
    return pendingRefresh;
  }

  async function sendWithCurrentToken<Body>(config: AxiosRequestConfig): Promise<Body> {
    const tokens = callbacks.getTokens();
    const headers = { ...config.headers, Authorization: tokens && `Bearer ${tokens.accessToken}` };
    return (await http.request<Body>({ ...config, headers })).data;
  }

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const sentTokens = callbacks.getTokens();
    try {
      return await sendWithCurrentToken(config);
    } catch (error) {
      if (!sentTokens || convertToApiError(error).code !== "invalid_token") throw error;
      if (callbacks.getTokens() === sentTokens) await refreshTokens();
      // One user's request must never be repeated with the token of the next user to sign in.
      if (callbacks.getTokens()?.userId !== sentTokens.userId) throw error;
      return sendWithCurrentToken(config);
    }
  }

  const socket = createSocket(baseUrl, () => callbacks.getTokens()?.accessToken, refreshTokens);
  return { baseUrl, socket, sendRequest, refreshTokens };
}
