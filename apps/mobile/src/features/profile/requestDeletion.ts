import { convertToApiError, getErrorMessage } from "../../api/apiError";
import { showToast } from "../../components/toast";
import type { AppThunk } from "../../device/appServices";
import { endSession } from "../auth/sessionThunks";

/**
 * Not an RTK Query mutation: `session:revoked` arrives before the response and resets the API
 * state, which would abort a mutation and report the accepted request as failed.
 */
export function requestDeletion(): AppThunk<Promise<{ error?: unknown }>> {
  return async (dispatch, _, { apiClient }) => {
    try {
      await apiClient.sendRequest({ method: "POST", url: "/me/deletion-request" });
    } catch (error) {
      showToast("error", getErrorMessage(convertToApiError(error)));
      return { error };
    }
    await dispatch(endSession("revoked"));
    showToast("success", "Your account is closed, and your data is being deleted.");
    return {};
  };
}
