import { baseApi } from "../../api/baseApi";
import type {
  CurrentUser,
  RefreshTokenRequest,
  SendCodeRequest,
  TokenResponse,
  VerifyCodeRequest,
} from "../../api/schema";

const SIGN_OUT_TIMEOUT_MS = 4_000;

export const authApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    sendCode: build.mutation<void, SendCodeRequest>({
      query: (data) => ({ method: "POST", url: "/auth/code", data }),
      extraOptions: { suppressErrorToast: true },
    }),
    verifyCode: build.mutation<TokenResponse, VerifyCodeRequest>({
      query: (data) => ({ method: "POST", url: "/auth/verify", data }),
      extraOptions: { suppressErrorToast: true },
    }),
    revokeSession: build.mutation<void, RefreshTokenRequest>({
      query: (data) => ({
        method: "POST",
        url: "/auth/sign-out",
        data,
        timeout: SIGN_OUT_TIMEOUT_MS,
      }),
      extraOptions: { suppressErrorToast: true },
    }),
    getCurrentUser: build.query<CurrentUser, void>({
      query: () => ({ url: "/me" }),
      providesTags: ["CurrentUser"],
    }),
  }),
});

export const { useSendCodeMutation, useVerifyCodeMutation, useGetCurrentUserQuery } = authApi;
