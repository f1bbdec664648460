import { ListSectionTitle } from "../../components/SectionTitle";
import { useListOwnHelpMembershipsQuery } from "./helpStoresApi";
import { OwnHelpMembershipRow } from "./OwnHelpMembershipRow";

/** The switcher's section for requests that wait for approval. Renders nothing without one. */
export function PendingHelpStores({ onOpen }: { onOpen: () => void }) {
  const { data: memberships = [] } = useListOwnHelpMembershipsQuery();
  const requests = memberships.filter((membership) => membership.state === "pending");
  if (requests.length === 0) return null;

  return (
    <>
      <ListSectionTitle title="You asked to help at" />
      {requests.map((request) => (
        <OwnHelpMembershipRow key={request.id} membership={request} onOpen={onOpen} />
      ))}
    </>
  );
}
