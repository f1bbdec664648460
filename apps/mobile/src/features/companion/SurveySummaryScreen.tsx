import ChartColumnIcon from "lucide-react-native/icons/chart-column";
import ChartPieIcon from "lucide-react-native/icons/chart-pie";
import LockIcon from "lucide-react-native/icons/lock";

import { Card } from "../../components/Card";
import { EmptyView } from "../../components/EmptyView";
import { IconText } from "../../components/IconText";
import { openExternalUrl } from "../../components/openExternalUrl";
import { QueryFallback } from "../../components/QueryFallback";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollContent } from "../../components/ScrollContent";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { useGetExternalLinksQuery } from "./companionApi";
import { ExternalLinkRow } from "./ExternalLinkRow";
import { ScoreRow } from "./ScoreRow";
import { SurveyOverviewCard } from "./SurveyOverviewCard";

export function SurveySummaryScreen() {
  return (
    <Screen header={<ScreenHeader title="Survey summary" />} background="background">
      <OfflineBanner text="Offline – showing saved results" />
      <SurveyResults />
    </Screen>
  );
}

function SurveyResults() {
  const linksQuery = useGetExternalLinksQuery();
  if (!linksQuery.data) return <QueryFallback query={linksQuery} />;

  const { summary, surveyAnswerUrl, surveyResultsUrl } = linksQuery.data;
  if (!summary) return <NoSummaryView answerUrl={surveyAnswerUrl} />;

  return (
    <ScrollContent>
      <SurveyOverviewCard summary={summary} />
      <Card title="Your scores, out of 100">
        {summary.categories.map((category) => (
          <ScoreRow key={category.name} category={category} />
        ))}
      </Card>
      <IconText icon={LockIcon} text="Only you can see these scores." />
      <Card>
        {surveyResultsUrl && (
          <ExternalLinkRow
            icon={ChartPieIcon}
            title="Open the survey results site"
            url={surveyResultsUrl}
          />
        )}
      </Card>
    </ScrollContent>
  );
}

function NoSummaryView({ answerUrl }: { answerUrl: string | null }) {
  const action = answerUrl
    ? { label: "Open my survey answers", onPress: () => openExternalUrl(answerUrl) }
    : undefined;

  return (
    <EmptyView
      icon={ChartColumnIcon}
      title="No survey results yet"
      message="Your scores will appear here after the next staff survey. Only you will see them."
      action={action}
    />
  );
}
