import { screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildExternalLinks, HOME_STORE_ID } from "../../testing/builders";
import { buildErrorResponse, mockEndpoint } from "../../testing/mockServer";
import { pressButton, renderScreen, renderTab } from "../../testing/renderScreen";

const TOOL_URL = "https://tool.example/";
const openUrl = jest.spyOn(Linking, "openURL");

beforeEach(() => openUrl.mockReset().mockResolvedValue(undefined));

function mockLinks(fields) {
  mockEndpoint("get", "/me/external-links", buildExternalLinks(fields));
}

function mockScores(scoresByName) {
  const categories = Object.entries(scoresByName).map(([name, score]) => ({ name, score }));
  mockLinks({ summary: { period: "Autumn 2026", categories } });
}

async function renderMeTab(links) {
  mockLinks(links);
  await renderTab("Me");
}

it.each([
  ["surveyAnswerUrl", "My survey answers"],
  ["surveyResultsUrl", "Survey results site"],
  ["mysteryShopperUrl", "Mystery-shopper reports"],
  ["supervisorUrl", "Supervisor site"],
])("opens %s in the browser", async (field, name) => {
  await renderMeTab({ [field]: TOOL_URL });

  await userEvent.press(await screen.findByRole("link", { name }));

  expect(openUrl).toHaveBeenCalledWith(TOOL_URL);
});

it("hides the links that are absent", async () => {
  await renderMeTab({ mysteryShopperUrl: TOOL_URL });

  expect(await screen.findAllByRole("link")).toHaveLength(1);
});

it("reports a link that the phone cannot open", async () => {
  openUrl.mockRejectedValue(new Error("No activity found"));
  await renderMeTab({ mysteryShopperUrl: TOOL_URL });

  await userEvent.press(await screen.findByRole("link"));

  expect(await screen.findByText("No app on this phone can open this link.")).toBeOnTheScreen();
});

it("shows a score with at most two decimals", async () => {
  mockScores({ Teamwork: 78.5, Workload: 200 / 3 });

  await renderScreen("SurveySummary");

  expect(await screen.findByLabelText("Teamwork, 78.5 out of 100")).toBeOnTheScreen();
  expect(screen.getByLabelText("Workload, 66.67 out of 100")).toBeOnTheScreen();
});

it("highlights the highest and the lowest category", async () => {
  mockScores({ Pay: 70, Workload: 0, Teamwork: 100, Growth: 9 });

  await renderScreen("SurveySummary");

  const [highest, lowest] = await screen.findAllByRole("summary");
  expect(highest).toHaveTextContent("Highest100Teamwork");
  expect(lowest).toHaveTextContent("Lowest0Workload");
});

it("highlights nothing when all scores are equal", async () => {
  mockScores({ Teamwork: 80, Workload: 80 });

  await renderScreen("SurveySummary");

  await screen.findByText("Autumn 2026");
  expect(screen.queryByText("Lowest")).toBeNull();
});

it("replaces the empty state when a summary is delivered", async () => {
  const { emitServerEvent } = await renderScreen("SurveySummary");
  await screen.findByText("No survey results yet");
  mockScores({ Teamwork: 91 });

  await emitServerEvent("links:changed", {});

  expect(await screen.findByText("Autumn 2026")).toBeOnTheScreen();
});

it("offers the answer link while there is no summary", async () => {
  mockLinks({ surveyAnswerUrl: TOOL_URL });
  await renderScreen("SurveySummary");

  await pressButton("Open my survey answers");

  expect(openUrl).toHaveBeenCalledWith(TOOL_URL);
});

it("loads the summary on Retry", async () => {
  mockEndpoint("get", "/me/external-links", buildErrorResponse(500, "internal_error"));
  await renderScreen("SurveySummary");
  await screen.findByText("This didn't load");
  mockScores({ Teamwork: 91 });

  await pressButton("Retry");

  expect(await screen.findByText("Autumn 2026")).toBeOnTheScreen();
});

it("adds the supervisor site when the user becomes a manager", async () => {
  mockLinks({ mysteryShopperUrl: TOOL_URL });
  const { emitServerEvent } = await renderTab("Me");
  await screen.findByText("Mystery-shopper reports");
  mockLinks({ supervisorUrl: TOOL_URL });

  await emitServerEvent("group:changed", { groupId: HOME_STORE_ID });

  expect(await screen.findByText("Supervisor site")).toBeOnTheScreen();
});
