import ArrowUpRightIcon from "lucide-react-native/icons/arrow-up-right";

import { MenuRow, type MenuRowProps } from "../../components/MenuRow";
import { openExternalUrl } from "../../components/openExternalUrl";

interface ExternalLinkRowProps extends Pick<MenuRowProps, "icon" | "title"> {
  url: string;
}

export function ExternalLinkRow({ url, ...rowProps }: ExternalLinkRowProps) {
  return (
    <MenuRow
      {...rowProps}
      role="link"
      trailingIcon={ArrowUpRightIcon}
      onPress={() => openExternalUrl(url)}
    />
  );
}
