import type { StaticScreenProps } from "@react-navigation/native";

import { getReadableData } from "../../api/getReadableData";
import type { BroadcastReport, SendRemindersRequest } from "../../api/schema";
import { BottomBar } from "../../components/BottomBar";
import { QueryFallback } from "../../components/QueryFallback";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { RemindAllButton } from "../confirmations/RemindAllButton";
import { showReminderResult } from "../confirmations/showReminderResult";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { RemovedPostView } from "../posts/RemovedPostView";
import { describeBroadcast, isBroadcastOpen } from "./broadcastRules";
import { useGetBroadcastReportQuery, useSendBroadcastRemindersMutation } from "./broadcastsApi";
import { ReportActions } from "./ReportActions";
import { ReportSummary } from "./ReportSummary";
import { StoreProgressRow } from "./StoreProgressRow";

// No event announces that the hour after a reminder has passed.
const POLL_INTERVAL_MS = 60_000;

export function BroadcastReportScreen({ route }: StaticScreenProps<{ broadcastId: string }>) {
  const query = useGetBroadcastReportQuery(route.params, { pollingInterval: POLL_INTERVAL_MS });
  const report = getReadableData(query);

  if (!report) {
    return (
      <Screen background="background" header={<ScreenHeader title="Broadcast" />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  return (
    <Screen
      background="background"
      header={
        <ScreenHeader
          title={report.post.title || "Broadcast"}
          subtitle={describeBroadcast(report)}
          action={!report.post.deleted && <ReportActions report={report} />}
        />
      }
    >
      <OfflineBanner text="Offline – showing the saved report" />
      <QueryList
        query={query}
        items={report.post.deleted ? [] : report.stores}
        // The rows change their order as people confirm, so none can anchor the scroll position.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={report.post.deleted ? null : <ReportSummary report={report} />}
        renderItem={({ item }) => <StoreProgressRow store={item} report={report} />}
        emptyView={<RemovedPostView />}
      />
      {isBroadcastOpen(report) && <RemindBar report={report} />}
    </Screen>
  );
}

function RemindBar({ report }: { report: BroadcastReport }) {
  const [requestReminders, { isLoading }] = useSendBroadcastRemindersMutation();

  async function sendReminders(request: SendRemindersRequest): Promise<void> {
    const { data } = await requestReminders({ broadcastId: report.id, ...request });
    if (data) showReminderResult(data.remindedCount);
  }

  return (
    <BottomBar>
      <RemindAllButton audience={report.reminders} isSending={isLoading} onRemind={sendReminders} />
    </BottomBar>
  );
}
