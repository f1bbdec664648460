import { randomUUID } from "node:crypto";

import type { GroupResponse, Role, TokenResponse } from "../../mobile/src/api/schema";
import { API_URL } from "./environment";

export interface Account {
  id: string;
  email: string;
  tokens: TokenResponse;
}

export async function callApi(
  account: Account | null,
  method: string,
  path: string,
  body?: object,
) {
  const response = await fetch(API_URL + path, {
    method,
    body: JSON.stringify(body),
    headers: {
      "Content-Type": "application/json",
      Authorization: `Bearer ${account?.tokens.accessToken}`,
    },
  });
  if (!response.ok)
    throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  return response.status === 204 ? undefined : response.json();
}

export function generateEmail() {
  return `${randomUUID().slice(0, 13)}@shop.example`;
}

export async function readSignInCode(email: string): Promise<string> {
  return (await callApi(null, "GET", `/dev/sign-in-code?${new URLSearchParams({ email })}`)).code;
}

export async function signInAs(email: string, signUpFields?: object): Promise<Account> {
  await callApi(null, "POST", "/auth/code", { email });
  const code = await readSignInCode(email);
  const tokens = await callApi(null, "POST", "/auth/verify", { email, code, ...signUpFields });
  return { id: tokens.userId, email, tokens };
}

/** Creates a new organization and returns its HQ admin. */
export async function createHqAdmin() {
  const { inviteCode } = await callApi(null, "POST", "/dev/organizations", { name: "Fern Bakery" });
  return signInAs(generateEmail(), { inviteCode, displayName: "Grace Kim" });
}

export function createStore(hqAdmin: Account, name: string): Promise<GroupResponse> {
  return callApi(hqAdmin, "POST", "/groups", { type: "store", name });
}

export async function createInviteCode(
  hqAdmin: Account,
  store: GroupResponse,
  role: Role,
): Promise<string> {
  return (await callApi(hqAdmin, "POST", "/invites", { groupId: store.id, role })).code;
}

export async function createMember(
  hqAdmin: Account,
  store: GroupResponse,
  role: Role,
  displayName: string,
) {
  const inviteCode = await createInviteCode(hqAdmin, store, role);
  return signInAs(generateEmail(), { inviteCode, displayName });
}

export function createPost(author: Account, store: GroupResponse, fields?: object) {
  return callApi(author, "POST", "/posts", {
    clientId: randomUUID(),
    groupId: store.id,
    title: "New allergen sheet",
    body: "Read it before your next shift.",
    ...fields,
  });
}

export function createComment(author: Account, postId: string, text: string) {
  return callApi(author, "POST", `/posts/${postId}/comments`, { clientId: randomUUID(), text });
}
