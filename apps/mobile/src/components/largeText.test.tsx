import { render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Dimensions, PixelRatio } from "react-native";

import { ThemeProvider } from "../theme/ThemeProvider";
import { COMPACT_FONT_SCALE } from "../theme/tokens";
import { FormField } from "./FormField";
import { ListRow } from "./ListRow";
import { TabHeader } from "./TabHeader";

function renderInTheme(element: ReactElement) {
  render(<ThemeProvider appearance="light">{element}</ThemeProvider>);
}

it("limits the text scale in a header", () => {
  renderInTheme(<TabHeader title="Talk" />);

  expect(screen.getByText("Talk")).toHaveProp("maxFontSizeMultiplier", COMPACT_FONT_SCALE);
});

it("does not limit the text scale in a row", () => {
  renderInTheme(<ListRow title="Manager" />);

  expect(screen.getByText("Manager").props.maxFontSizeMultiplier).toBeUndefined();
});

it.each([
  [1, 2],
  [2, undefined],
])("at font scale %d, gives a row's title a line limit of %p", (fontScale, expectedLineCount) => {
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(fontScale);

  renderInTheme(<ListRow title="Manager" />);

  expect(screen.getByText("Manager").props.numberOfLines).toBe(expectedLineCount);
});

function EmailField() {
  const { control } = useForm();
  return <FormField control={control} name="email" label="E-mail" placeholder="name@example.com" />;
}

it.each([
  [1, "name@example.com"],
  [2, undefined],
])("at font scale %d, gives a form field the placeholder %p", (fontScale, expectedPlaceholder) => {
  jest.spyOn(Dimensions, "get").mockReturnValue({ width: 320, height: 640, scale: 2, fontScale });

  renderInTheme(<EmailField />);

  expect(screen.getByLabelText("E-mail").props.placeholder).toBe(expectedPlaceholder);
});
