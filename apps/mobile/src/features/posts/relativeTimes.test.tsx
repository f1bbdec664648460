import { act, render, renderHook, screen } from "@testing-library/react-native";

import { formatDay } from "../../lib/dates";
import { useRerenderOnDateChange } from "../../lib/useRerenderOnDateChange";
import { ThemeProvider } from "../../theme/ThemeProvider";
import { DueTime } from "./DueTime";

beforeEach(() => jest.setSystemTime(new Date("2027-01-09T23:58")));

it("marks a due time as passed without new data", () => {
  render(
    <ThemeProvider appearance="light">
      <DueTime dueAt="2027-01-09T23:59" />
    </ThemeProvider>,
  );

  act(() => jest.advanceTimersByTime(90_000));

  expect(screen.getByText("Was due today, 23:59")).toBeOnTheScreen();
});

it("turns today into yesterday at midnight", () => {
  const { result } = renderHook(() => {
    useRerenderOnDateChange();
    return formatDay("2027-01-09T08:00");
  });

  act(() => jest.advanceTimersByTime(120_000));

  expect(result.current).toBe("yesterday");
});
