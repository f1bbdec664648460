import { useNavigation } from "@react-navigation/native";

import type { NoticeResponse } from "../../api/schema";
import { showToast } from "../../components/toast";
import { useAppDispatch } from "../../device/appServices";
import { useMarkNoticeReadMutation } from "./noticesApi";
import { presentSource } from "./sources/presentSource";

/** Returns a function that marks a notice as read and opens its source, or says why it cannot. */
export function useOpenNotice(): (notice: NoticeResponse) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [markNoticeRead] = useMarkNoticeReadMutation();

  return (notice) => {
    if (!notice.read) void markNoticeRead({ noticeId: notice.id });
    const { detail, openSource } = presentSource(notice);
    if (!openSource) return showToast("error", detail);
    openSource(navigation, dispatch);
  };
}
