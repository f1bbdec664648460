import { getCalendars } from "expo-localization";

import { formatDay, formatTime } from "./dates";

beforeEach(() => jest.setSystemTime(new Date("2027-01-09T12:00")));

it.each([
  ["2027-01-09T00:00", "today"],
  ["2027-01-08T23:59", "yesterday"],
  ["2027-01-10T00:00", "tomorrow"],
  ["2027-01-06T09:00", "Wednesday"],
  ["2027-01-02T09:00", "2\u00a0Jan"],
  ["2026-12-24T09:00", "24\u00a0Dec 2026"],
])("formats the day of %s as %s", (date, expectedText) => {
  expect(formatDay(date)).toBe(expectedText);
});

it.each([
  [true, "17:05"],
  [false, "5:05 PM"],
])("formats a time with uses24hourClock=%s as %s", (uses24hourClock, expectedText) => {
  jest.mocked(getCalendars).mockReturnValueOnce([{ uses24hourClock }]);

  expect(formatTime("2027-01-09T17:05")).toBe(expectedText);
});
