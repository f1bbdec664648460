import type { CreatePostRequest } from "../../api/schema";

export type PostFormValues = Required<Omit<CreatePostRequest, "clientId">>;
