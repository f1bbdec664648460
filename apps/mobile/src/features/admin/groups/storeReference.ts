import type { GroupResponse } from "../../../api/schema";

/** A store in a screen's parameters. */
export type StoreReference = Pick<GroupResponse, "id" | "name">;
