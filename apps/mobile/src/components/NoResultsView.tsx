import SearchXIcon from "lucide-react-native/icons/search-x";

import { EmptyView } from "./EmptyView";

interface NoResultsViewProps {
  /** Blank when only filters narrow the list. */
  searchText: string;
  /** Whether a filter narrows the list in addition to `searchText`. */
  hasFilters?: boolean;
  onClear: () => void;
}

export function NoResultsView({ searchText, hasFilters = false, onClear }: NoResultsViewProps) {
  const trimmedText = searchText.trim();

  function getMessage(): string {
    if (!trimmedText) return "Nothing matches these filters.";
    return hasFilters
      ? `Nothing matches “${trimmedText}” with these filters. Change them or start over.`
      : `Nothing matches “${trimmedText}”. Check the spelling or try fewer words.`;
  }

  return (
    <EmptyView
      icon={SearchXIcon}
      tone="slate"
      title="No results"
      message={getMessage()}
      action={{ label: "Start over", onPress: onClear }}
    />
  );
}
