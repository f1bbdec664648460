import { MenuRow, type MenuRowProps } from "./MenuRow";
import { Sheet } from "./Sheet";

interface ActionSheetProps {
  title?: string;
  /** A false entry is skipped, so that an action can be written as `isAllowed && { … }`. */
  actions: (MenuRowProps | false)[];
  onClose: () => void;
}

/** A menu that closes itself before it runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      {actions
        .filter((action) => action !== false)
        .map((action, index) => (
          <MenuRow
            key={index}
            trailingIcon={null}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
