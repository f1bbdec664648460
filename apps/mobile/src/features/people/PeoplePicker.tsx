import UsersRoundIcon from "lucide-react-native/icons/users-round";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePageItems } from "../../api/pagination";
import type { Person } from "../../api/schema";
import { EmptyView } from "../../components/EmptyView";
import { FieldError } from "../../components/FieldError";
import { NoResultsView } from "../../components/NoResultsView";
import { QueryList } from "../../components/QueryList";
import { RoundCheck } from "../../components/RoundCheck";
import { ListSectionTitle } from "../../components/SectionTitle";
import { Text } from "../../components/Text";
import { CompactTextProvider } from "../../theme/CompactTextProvider";
import { spacing } from "../../theme/tokens";
import { UserRow } from "../users/UserRow";
import { type PeopleFilter, useSearchPeopleInfiniteQuery } from "./peopleApi";
import { SelectedPeopleField } from "./SelectedPeopleField";
import { useNameSearch } from "./useNameSearch";

interface PeoplePickerProps {
  scope: PeopleFilter["scope"];
  selectedPeople: Person[];
  onChange: (people: Person[]) => void;
  /** People who are members already. They are listed, but cannot be selected. */
  memberIds?: string[];
  /** A hint, shown under the search box. */
  note?: ReactNode;
  /** An error in the selection. Replaces `note`. */
  errorMessage?: string;
}

/** Fills the rest of a screen with a searchable list from which several people are selected. */
export function PeoplePicker({
  scope,
  selectedPeople,
  onChange,
  memberIds = [],
  note,
  errorMessage,
}: PeoplePickerProps) {
  const { searchText, inputProps, clearSearch } = useNameSearch();
  const peopleQuery = useSearchPeopleInfiniteQuery({ scope, searchText });
  const people = usePageItems(peopleQuery);

  function addPerson(person: Person): void {
    onChange([...selectedPeople, person]);
    // A search with several results, such as a store's name, stays open for further choices.
    if (people?.length === 1) clearSearch();
  }

  function removePerson(person: Person): void {
    onChange(selectedPeople.filter(({ id }) => id !== person.id));
  }

  function renderRow(person: Person): ReactElement {
    const subtitle = person.sharesHomeStore ? undefined : person.homeStoreName;
    if (memberIds.includes(person.id)) {
      const memberLabel = (
        <Text variant="bodySmall" color="onSurfaceMuted">
          Already in
        </Text>
      );
      return <UserRow user={person} subtitle={subtitle} accessory={memberLabel} />;
    }

    const isSelected = selectedPeople.some(({ id }) => id === person.id);
    return (
      <UserRow
        user={person}
        subtitle={subtitle}
        role="checkbox"
        aria-checked={isSelected}
        trailing={<RoundCheck isChecked={isSelected} />}
        onPress={() => (isSelected ? removePerson(person) : addPerson(person))}
      />
    );
  }

  return (
    <>
      <View style={styles.header}>
        <Text aria-hidden variant="label" color="onSurfaceVariant">
          People
        </Text>
        <SelectedPeopleField
          {...inputProps}
          people={selectedPeople}
          isInvalid={!!errorMessage}
          onRemove={removePerson}
        />
        <CompactTextProvider>
          {errorMessage ? <FieldError message={errorMessage} /> : note}
        </CompactTextProvider>
      </View>
      <QueryList
        key={searchText}
        query={peopleQuery}
        items={people}
        renderItem={({ item: person, index }) => (
          <>
            {person.sharesHomeStore !== people?.[index - 1]?.sharesHomeStore && (
              <ListSectionTitle
                title={person.sharesHomeStore ? person.homeStoreName : "Other teams"}
              />
            )}
            {renderRow(person)}
          </>
        )}
        emptyView={
          searchText ? (
            <NoResultsView searchText={searchText} onClear={clearSearch} />
          ) : (
            <EmptyView
              icon={UsersRoundIcon}
              title="Nobody else is here yet"
              message="Your teammates appear here once they've joined with an invite code."
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
