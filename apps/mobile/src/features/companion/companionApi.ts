import { baseApi } from "../../api/baseApi";
import type {
  ApiKeyPage,
  CreateApiKeyRequest,
  CreatedApiKey,
  ExternalLinksResponse,
  LinkSettingsResponse,
  UpdateLinkSettingsRequest,
} from "../../api/schema";

const companionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getExternalLinks: build.query<ExternalLinksResponse, void>({
      query: () => ({ url: "/me/external-links" }),
      // The role decides whether the supervisor site is included.
      providesTags: ["Links", "CurrentUser"],
    }),
    getLinkSettings: build.query<LinkSettingsResponse, void>({
      query: () => ({ url: "/link-settings" }),
      providesTags: ["Links"],
    }),
    updateLinkSettings: build.mutation<LinkSettingsResponse, UpdateLinkSettingsRequest>({
      query: (data) => ({ method: "PUT", url: "/link-settings", data }),
      extraOptions: { suppressErrorToast: true },
      invalidatesTags: (settings) => (settings ? ["Links"] : []),
    }),
    listApiKeys: build.query<ApiKeyPage, void>({
      query: () => ({ url: "/api-keys" }),
      providesTags: ["ApiKeys"],
    }),
    createApiKey: build.mutation<CreatedApiKey, CreateApiKeyRequest>({
      query: (data) => ({ method: "POST", url: "/api-keys", data }),
      extraOptions: { suppressErrorToast: true },
      invalidatesTags: ["ApiKeys"],
    }),
    revokeApiKey: build.mutation<void, { apiKeyId: string }>({
      query: ({ apiKeyId }) => ({ method: "DELETE", url: `/api-keys/${apiKeyId}` }),
      invalidatesTags: ["ApiKeys"],
    }),
  }),
});

export const {
  useGetExternalLinksQuery,
  useGetLinkSettingsQuery,
  useUpdateLinkSettingsMutation,
  useListApiKeysQuery,
  useCreateApiKeyMutation,
  useRevokeApiKeyMutation,
} = companionApi;
