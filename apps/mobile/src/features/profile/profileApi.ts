import { baseApi } from "../../api/baseApi";
import type { CurrentUser, SetStatusRequest, UpdateProfileRequest } from "../../api/schema";

// Other responses that show the user are updated by the `user:changed` event.
const profileApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    setStatus: build.mutation<CurrentUser, SetStatusRequest>({
      query: (data) => ({ method: "PUT", url: "/me/status", data }),
      invalidatesTags: ["CurrentUser"],
    }),
    updateProfile: build.mutation<CurrentUser, UpdateProfileRequest>({
      query: (data) => ({ method: "PATCH", url: "/me", data }),
      invalidatesTags: ["CurrentUser"],
      extraOptions: { suppressErrorToast: true },
    }),
  }),
});

export const { useSetStatusMutation, useUpdateProfileMutation } = profileApi;
