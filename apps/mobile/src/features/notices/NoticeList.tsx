import { useNavigation } from "@react-navigation/native";
import { isToday } from "date-fns/isToday";
import AtSignIcon from "lucide-react-native/icons/at-sign";
import BellIcon from "lucide-react-native/icons/bell";
import CheckCheckIcon from "lucide-react-native/icons/check-check";
import { useSelector } from "react-redux";

import { usePageItems } from "../../api/pagination";
import type { NoticeFilter, NoticeResponse } from "../../api/schema";
import { EmptyView } from "../../components/EmptyView";
import { QueryList } from "../../components/QueryList";
import { ListSectionTitle } from "../../components/SectionTitle";
import { openHome } from "../groups/useOpenGroup";
import { PushPromptCard } from "../push/PushPromptCard";
import { selectShowsPushPrompt } from "../push/pushSlice";
import { NoticeRow } from "./NoticeRow";
import { useListNoticesInfiniteQuery } from "./noticesApi";
import { useOpenNotice } from "./useOpenNotice";

const EMPTY_VIEWS = {
  all: {
    icon: BellIcon,
    title: "No notifications yet",
    message: "Posts to confirm, mentions, comments and reminders will appear here.",
  },
  unread: {
    icon: CheckCheckIcon,
    title: "You're all caught up",
    message: "You've read every notification.",
  },
  mentions: {
    icon: AtSignIcon,
    title: "No mentions yet",
    message: "When someone writes @ and your name, you'll find it here.",
  },
};

interface NoticeListProps {
  filter: NoticeFilter;
  onClearFilter: () => void;
}

export function NoticeList({ filter, onClearFilter }: NoticeListProps) {
  const navigation = useNavigation();
  const noticesQuery = useListNoticesInfiniteQuery(filter);
  const notices = usePageItems(noticesQuery);
  const openNotice = useOpenNotice();
  const showsPushPrompt = useSelector(selectShowsPushPrompt);
  const emptyAction =
    filter === "all"
      ? { label: "Go to Home", onPress: () => openHome(navigation) }
      : { label: "Show all", onPress: onClearFilter };

  return (
    <QueryList
      query={noticesQuery}
      items={notices}
      ListHeaderComponent={<PushPromptCard />}
      renderItem={({ item: notice, index }) => {
        const previousNotice = notices?.[index - 1];
        const title = getSectionTitle(notice);
        const startsSection = !previousNotice || getSectionTitle(previousNotice) !== title;
        return (
          <>
            {startsSection && <ListSectionTitle title={title} />}
            <NoticeRow notice={notice} onPress={() => openNotice(notice)} />
          </>
        );
      }}
      emptyView={
        <EmptyView
          {...EMPTY_VIEWS[filter]}
          action={{ ...emptyAction, variant: showsPushPrompt ? "secondary" : "primary" }}
        />
      }
    />
  );
}

function getSectionTitle(notice: NoticeResponse): string {
  return isToday(notice.createdAt) ? "Today" : "Earlier";
}
