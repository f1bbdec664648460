import { randomUUID } from "node:crypto";

import type { Locator, Page } from "@playwright/test";
import { io, type Socket } from "socket.io-client";

import type { MessageResponse } from "../../mobile/src/api/schema";
import { type Account, callApi } from "./api";
import { API_URL } from "./environment";
import { getButton, getField, openTab } from "./locators";

export const ROOM_NAME = "Weekend crew";

export async function createRoom(creator: Account, ...members: Account[]): Promise<string> {
  const memberIds = members.map((member) => member.id);
  return (await callApi(creator, "POST", "/rooms", { name: ROOM_NAME, memberIds })).id;
}

export function connectSocket({ tokens }: Account) {
  const auth = { token: tokens.accessToken };
  return io(API_URL, { transports: ["websocket"], forceNew: true, auth });
}

async function emitMessage(socket: Socket, roomId: string, text: string) {
  const request = { roomId, text, clientId: randomUUID() };
  const acknowledgement = await socket.emitWithAck("message:send", request);
  if (!acknowledgement.ok) throw new Error(`message:send answered ${acknowledgement.status}`);
  return acknowledgement.message;
}

/** Sends each of `texts` in order, on a socket of its own. */
export async function createMessages(sender: Account, roomId: string, ...texts: string[]) {
  const socket = connectSocket(sender);
  const messages: MessageResponse[] = [];
  for (const text of texts) messages.push(await emitMessage(socket, roomId, text));
  socket.disconnect();
  return messages;
}

export function buildTexts(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

export async function openRoom(page: Page, title = ROOM_NAME) {
  await openTab(page, "Talk");
  await getButton(page, new RegExp(`^${title},`)).click();
}

export async function sendText(page: Page, text: string) {
  await getField(page, "Your message").fill(text);
  await getButton(page, "Send message").click();
}

/** Holds a message until its menu opens. */
export async function pressAndHold(message: Locator) {
  const page = message.page();
  await message.hover();
  await page.mouse.down();
  await page.getByRole("dialog").waitFor();
  await page.mouse.up();
}
