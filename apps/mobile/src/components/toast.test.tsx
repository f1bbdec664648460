import { act, render, screen } from "@testing-library/react-native";

import { type Appearance, ThemeProvider } from "../theme/ThemeProvider";
import { darkColors } from "../theme/tokens";
import { showToast, ToastProvider } from "./toast";

function ThemedToasts({ appearance }: { appearance: Appearance }) {
  return (
    <ThemeProvider appearance={appearance}>
      <ToastProvider />
    </ThemeProvider>
  );
}

it("follows a change of theme while it is shown", async () => {
  render(<ThemedToasts appearance="light" />);
  await act(async () => showToast("success", "Post deleted"));
  await screen.findByText("Post deleted");

  screen.rerender(<ThemedToasts appearance="dark" />);

  expect(screen.getByRole("alert")).toHaveStyle({ backgroundColor: darkColors.onSurface });
});
