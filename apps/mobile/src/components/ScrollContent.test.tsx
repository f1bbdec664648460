import { render, screen } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { ScrollContent } from "./ScrollContent";

it("cancels the scroll inset of an open keyboard", () => {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ height: 336 }));

  render(<ScrollContent />);

  expect(screen.root).toHaveProp("extraKeyboardSpace", -336);
});
