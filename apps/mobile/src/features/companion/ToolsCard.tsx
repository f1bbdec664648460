import { useNavigation } from "@react-navigation/native";
import ChartColumnIcon from "lucide-react-native/icons/chart-column";
import ClipboardPenIcon from "lucide-react-native/icons/clipboard-pen";

import { Card } from "../../components/Card";
import { MenuRow } from "../../components/MenuRow";
import { useGetExternalLinksQuery } from "./companionApi";
import { COMPANION_TOOLS } from "./companionTools";
import { ExternalLinkRow } from "./ExternalLinkRow";

/** The card of the Me tab that leads to the survey summary and to each linked tool. */
export function ToolsCard() {
  const navigation = useNavigation();
  const { data: links } = useGetExternalLinksQuery();

  return (
    <Card title="Your tools">
      <MenuRow
        icon={ChartColumnIcon}
        title="Survey summary"
        onPress={() => navigation.navigate("SurveySummary")}
      />
      {links?.surveyAnswerUrl && (
        <ExternalLinkRow
          icon={ClipboardPenIcon}
          title="My survey answers"
          url={links.surveyAnswerUrl}
        />
      )}
      {COMPANION_TOOLS.map(({ field, ...tool }) => {
        const url = links?.[field];
        return url && <ExternalLinkRow key={field} {...tool} url={url} />;
      })}
    </Card>
  );
}
