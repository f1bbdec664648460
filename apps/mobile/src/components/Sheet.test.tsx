import { render, screen } from "@testing-library/react-native";

import { ThemeProvider } from "../theme/ThemeProvider";
import { Sheet } from "./Sheet";
import { SheetProvider } from "./SheetProvider";
import { Text } from "./Text";

function ScreenWithSheet({ isOpen }: { isOpen: boolean }) {
  return (
    <ThemeProvider appearance="light">
      <SheetProvider>
        <Text>Screen content</Text>
        {isOpen && <Sheet title="Sheet content" onClose={jest.fn()} />}
      </SheetProvider>
    </ThemeProvider>
  );
}

it("exposes only its own content to a screen reader", () => {
  render(<ScreenWithSheet isOpen />);

  expect(screen.getByText(/content$/)).toHaveTextContent("Sheet content");
});

it("exposes the screen again after it closes", () => {
  render(<ScreenWithSheet isOpen />);

  screen.rerender(<ScreenWithSheet isOpen={false} />);

  expect(screen.getByText("Screen content")).toBeOnTheScreen();
});
