import { randomUUID } from "node:crypto";

import type { GroupResponse } from "../../mobile/src/api/schema";
import { type Account, callApi, createMember, createPost, createStore } from "../support/api";
import { createKeyHeaders } from "../support/companion";
import { API_URL } from "../support/environment";
import { buildPdf, buildPhoto } from "../support/files";
import { buildTexts, connectSocket, createMessages } from "../support/rooms";
import type { ContentNames } from "./screens";

const OVERFLOWING_COUNT = 100;
const NEXT_MONTH = new Date(Date.now() + 25 * 24 * 60 * 60 * 1000).toISOString();

/** Repeats or cuts `text` to exactly `length` characters. */
function fillText(text: string, length: number) {
  return "".padEnd(length, text);
}

export const LONGEST_NAMES: ContentNames = {
  post: fillText(
    "The new allergen sheet replaces every older copy at the counter and upstairs ",
    100,
  ),
  broadcast: fillText("冬の新作ドリンク販売開始に伴うレシピと盛り付け手順の変更について", 100),
  room: fillText("Weekend market stall and Christmas fair volunteer planning crew", 60),
  store: fillText("International Airport Terminal 2 Departures North Concourse B", 60),
  freeGroup: fillText("全店舗合同バリスタトレーナー育成プログラム運営委員会", 60),
  tag: "Workplace compliance",
  member: "Maximiliane Wolfeschlegelsteinhausen-Ito",
};
const TAG_NAMES = [
  LONGEST_NAMES.tag,
  "Wareneingangsprüfung",
  "Seasonal menu change",
  fillText("アレルギー表示", 20),
  fillText("早番から遅番への引き継ぎ", 20),
];
const LONG_URL = `https://intranet.example.com/${"x".repeat(70)}`;
const BODY = `@${LONGEST_NAMES.member} ${LONG_URL} ${"明日は棚卸です。".repeat(8)}`;
const DOCUMENT = buildPdf(
  "冬のドリンク レシピと盛り付けの手順（2027年1月 改訂版・全店舗共通）.pdf",
);

/** Fills the organization of `hqAdmin` with every name, title and list at its limit. */
export async function createLongestContent(hqAdmin: Account) {
  await callApi(hqAdmin, "PATCH", "/me", { displayName: fillText("勅使河原三郎左衛門", 40) });
  const store = await createStore(hqAdmin, LONGEST_NAMES.store);
  const manager = await createMember(hqAdmin, store, "manager", LONGEST_NAMES.member);
  const employeeName = "Maria de los Ángeles Fernández-Takahashi";
  const employee = await createMember(hqAdmin, store, "employee", employeeName);
  const memberIds = [employee.id];

  await callApi(hqAdmin, "POST", "/invites", {
    groupId: store.id,
    role: "manager",
    usesLeft: 1000,
  });
  await callApi(hqAdmin, "POST", "/api-keys", { name: LONGEST_NAMES.freeGroup });
  await callApi(hqAdmin, "PUT", "/link-settings", {
    mysteryShopperUrl: LONG_URL,
    supervisorUrl: LONG_URL,
    surveyResultsUrl: LONG_URL,
  });
  await callApi(manager, "POST", "/groups", {
    type: "free",
    name: LONGEST_NAMES.freeGroup,
    memberIds,
  });
  await deliverSurveyResult(hqAdmin, employee);
  await createHelpers(hqAdmin, store);
  await createPosts(hqAdmin, manager, employee, store);
  await createConversation(manager, employee);
  await callApi(employee, "PUT", "/me/status", { status: "private", statusUntil: NEXT_MONTH });
  return { hqAdmin, manager, employee };
}

async function uploadFile(account: Account, { name, mimeType, buffer }: typeof DOCUMENT) {
  const body = new FormData();
  body.append("file", new Blob([buffer], { type: mimeType }), name);
  const headers = { Authorization: `Bearer ${account.tokens.accessToken}` };
  const response = await fetch(`${API_URL}/attachments`, { method: "POST", body, headers });
  return (await response.json()).id;
}

async function buildPostFields(author: Account, title: string) {
  const files = [...Array(6).fill(buildPhoto()), ...Array(4).fill(DOCUMENT)];
  return {
    clientId: randomUUID(),
    title,
    body: BODY,
    tagNames: TAG_NAMES,
    attachmentIds: await Promise.all(files.map((file) => uploadFile(author, file))),
    requiresConfirm: true,
    confirmDueAt: NEXT_MONTH,
  };
}

async function createPosts(
  hqAdmin: Account,
  manager: Account,
  employee: Account,
  store: GroupResponse,
) {
  for (const title of buildTexts("Safety notice", OVERFLOWING_COUNT)) {
    await createPost(manager, store, {
      title,
      tagNames: [LONGEST_NAMES.tag],
      requiresConfirm: true,
    });
  }
  const mentionedUserIds = [manager.id];
  const broadcastFields = await buildPostFields(hqAdmin, LONGEST_NAMES.broadcast);
  await callApi(hqAdmin, "POST", "/broadcasts", { ...broadcastFields, mentionedUserIds });
  const postFields = await buildPostFields(manager, LONGEST_NAMES.post);
  const post = await createPost(manager, store, { ...postFields, mentionedUserIds });
  for (const author of [employee, manager]) {
    const comment = { clientId: randomUUID(), text: BODY, mentionedUserIds };
    await callApi(author, "POST", `/posts/${post.id}/comments`, comment);
  }
}

/** Adds one approved helper and one waiting request to `store`. */
async function createHelpers(hqAdmin: Account, store: GroupResponse) {
  const homeStore = await createStore(hqAdmin, fillText("東京駅八重洲地下街グランルーフ店", 60));
  const { helpCode } = await callApi(hqAdmin, "GET", `/groups/${store.id}`);
  const requests = [];
  for (const name of [fillText("武者小路実篤", 40), "Bartholomew Featherstonehaugh-Villalobos"]) {
    const helper = await createMember(hqAdmin, homeStore, "employee", name);
    const request = { code: helpCode, expiresAt: NEXT_MONTH };
    requests.push(await callApi(helper, "POST", "/help-memberships", request));
  }
  await callApi(hqAdmin, "POST", `/help-memberships/${requests[0].id}/approve`, {});
}

async function createConversation(manager: Account, employee: Account) {
  const request = { name: LONGEST_NAMES.room, memberIds: [employee.id] };
  const { id: roomId } = await callApi(manager, "POST", "/rooms", request);
  const [question] = await createMessages(employee, roomId, BODY);
  await createMessages(manager, roomId, ...buildTexts("Crate", OVERFLOWING_COUNT));

  const socket = connectSocket(manager);
  await socket.emitWithAck("message:send", {
    roomId,
    clientId: randomUUID(),
    text: BODY,
    mentionedUserIds: [manager.id],
    replyToId: question.id,
    attachmentId: await uploadFile(manager, DOCUMENT),
  });
  socket.disconnect();

  const directRoom = await callApi(manager, "POST", "/rooms", { memberIds: [employee.id] });
  await createMessages(employee, directRoom.id, "お疲れさまです。");
  await createMessages(manager, directRoom.id, BODY);
}

async function deliverSurveyResult(hqAdmin: Account, employee: Account) {
  const summary = {
    period: "2026年度 下期 従業員満足度調査（10月1日〜12月31日）",
    categories: [
      { name: "上司や先輩からの日々の声かけとサポートへの満足度", score: 100 },
      { name: "Fairness of the shift plan during holidays and seasonal peaks", score: 78.25 },
      { name: "Pay", score: 0 },
    ],
  };
  await fetch(`${API_URL}/integrations/survey-results`, {
    method: "PUT",
    headers: { ...(await createKeyHeaders(hqAdmin)), "Content-Type": "application/json" },
    body: JSON.stringify({ items: [{ email: employee.email, summary }] }),
  });
}
