import CheckIcon from "lucide-react-native/icons/check";
import ContrastIcon from "lucide-react-native/icons/contrast";
import PaletteIcon from "lucide-react-native/icons/palette";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import SunIcon from "lucide-react-native/icons/sun";
import { useState } from "react";
import { useSelector } from "react-redux";

import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { MenuRow } from "../../components/MenuRow";
import { Sheet } from "../../components/Sheet";
import { useAppDispatch } from "../../device/appServices";
import { appearanceSelected, selectAppearance } from "./appearanceSlice";

const OPTIONS = [
  { value: "system", title: "System", icon: SmartphoneIcon },
  { value: "light", title: "Light", icon: SunIcon },
  { value: "dark", title: "Dark", icon: ContrastIcon },
] as const;

export function AppearanceRow() {
  const dispatch = useAppDispatch();
  const appearance = useSelector(selectAppearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <MenuRow
        icon={PaletteIcon}
        title="Appearance"
        value={OPTIONS.find(({ value }) => value === appearance)?.title}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Appearance" onClose={() => setIsSheetOpen(false)}>
          {OPTIONS.map(({ value, title, icon }) => (
            <ListRow
              key={value}
              role="radio"
              aria-checked={value === appearance}
              title={title}
              titleWeight="medium"
              leading={<Icon icon={icon} />}
              trailing={value === appearance && <Icon icon={CheckIcon} color="primary" />}
              onPress={() => {
                setIsSheetOpen(false);
                dispatch(appearanceSelected(value));
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
