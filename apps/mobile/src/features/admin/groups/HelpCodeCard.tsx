import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";

import type { GroupResponse } from "../../../api/schema";
import { Card } from "../../../components/Card";
import { PromptRow } from "../../../components/PromptRow";
import { formatCode } from "../../../lib/codes";
import { useReplaceHelpCodeMutation } from "../../helpStores/helpStoresApi";
import { CodePanel } from "../CodePanel";

export function HelpCodeCard({ store, helpCode }: { store: GroupResponse; helpCode: string }) {
  const [replaceHelpCode] = useReplaceHelpCodeMutation();
  return (
    <Card title="Help code">
      <CodePanel
        code={helpCode}
        caption="Staff from other stores enter this to ask to help here."
        message={`To help at ${store.name}, open Kairan, choose "Join a help store" and enter ${formatCode(helpCode)}.`}
      />
      <PromptRow
        icon={RefreshCwIcon}
        title="Replace the code"
        prompt={{
          title: "Replace the help code?",
          message: "The current code stops working. Helpers and waiting requests stay as they are.",
          acceptLabel: "Replace",
          sendMutation: () => replaceHelpCode({ groupId: store.id }),
        }}
      />
    </Card>
  );
}
