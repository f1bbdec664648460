import type { ComponentProps } from "react";

import { IconButton } from "./IconButton";

export function HeaderIconButton(props: Omit<ComponentProps<typeof IconButton>, "color">) {
  return <IconButton {...props} color="onHeader" isFlush />;
}
