import { QueryFallback, type QueryStatus } from "../../components/QueryFallback";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ReadOnlyBanner } from "./OfflineBanner";

/** Replaces a form until `query` has loaded its initial values. */
export function FormFallbackScreen({ title, query }: { title: string; query: QueryStatus }) {
  return (
    <Screen header={<ScreenHeader title={title} dismissButton="close" />}>
      <ReadOnlyBanner />
      <QueryFallback query={query} />
    </Screen>
  );
}
