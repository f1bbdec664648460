import { io, type Socket } from "socket.io-client";

import type {
  ErrorResponse,
  MessageAccepted,
  MessageRefused,
  SendMessageRequest,
  ServerEvents,
} from "./schema";

const HANDSHAKE_RETRY_DELAY_MS = 3_000;

type ServerEventHandlers = { [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void };

interface ClientEventHandlers {
  "message:send": (
    request: SendMessageRequest,
    acknowledge: (acknowledgement: MessageAccepted | MessageRefused) => void,
  ) => void;
}

export type AppSocket = Socket<ServerEventHandlers, ClientEventHandlers>;

export function createSocket(
  baseUrl: string,
  getAccessToken: () => string | undefined,
  refreshTokens: () => Promise<void>,
): AppSocket {
  const socket: AppSocket = io(baseUrl, {
    transports: ["websocket"],
    autoConnect: false,
    auth: (sendHandshake) => sendHandshake({ token: getAccessToken() }),
  });

  function connectIfSignedIn(): void {
    if (getAccessToken()) socket.connect();
  }

  function scheduleConnect(): void {
    setTimeout(connectIfSignedIn, HANDSHAKE_RETRY_DELAY_MS);
  }

  socket.on("connect_error", (error: Error & { data?: ErrorResponse }) => {
    // Socket.IO retries a transport failure itself, but not a handshake that the server refused.
    if (socket.active) return;
    if (error.data?.code === "invalid_token") {
      refreshTokens().then(connectIfSignedIn, scheduleConnect);
    } else {
      scheduleConnect();
    }
  });

  return socket;
}
