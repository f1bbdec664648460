import SearchXIcon from "lucide-react-native/icons/search-x";

import { EmptyView } from "./EmptyView";

interface NoResultsViewProps {
  /** Blank when only filters narrow the list. */
  searchText: string;
  onClear: () => void;
}

export function NoResultsView({ searchText, onClear }: NoResultsViewProps) {
  const trimmedText = searchText.trim();
  return (
    <EmptyView
      icon={SearchXIcon}
      tone="slate"
      title="No results"
      message={
        trimmedText
          ? `Nothing matches “${trimmedText}”. Check the spelling or try fewer words.`
          : "Nothing matches these filters."
      }
      action={{ label: "Start over", onPress: onClear }}
    />
  );
}
