import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { ThemeProvider } from "../theme/ThemeProvider";
import { FieldError } from "./FieldError";

it("announces its message to screen readers", () => {
  render(
    <ThemeProvider appearance="light">
      <FieldError message="Give your post a title." />
    </ThemeProvider>,
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Give your post a title.",
  );
});
