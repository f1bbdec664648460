import { Image, type ImageProps } from "expo-image";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { useAppDispatch, useAppServices } from "../../device/appServices";
import { selectAuthorization } from "../auth/authSlice";
import { selectIsOnline } from "../connectivity/connectivitySlice";
import { refreshTokenIfExpired } from "./downloadThunks";

const PATH_SUFFIXES = { thumbnail: "/thumbnail", original: "" };

interface AttachmentImageProps extends Pick<ImageProps, "contentFit" | "allowDownscaling"> {
  attachmentId: string;
  variant?: keyof typeof PATH_SUFFIXES;
  /** Replaces an image that failed to load. */
  fallback?: ReactNode;
}

/** An uploaded image that fills its parent. It is decorative, so the parent carries the label. */
export function AttachmentImage({
  attachmentId,
  variant = "thumbnail",
  ...props
}: AttachmentImageProps) {
  const { baseUrl } = useAppServices().apiClient;
  const uri = `${baseUrl}/attachments/${attachmentId}${PATH_SUFFIXES[variant]}`;
  // The key resets the state when a list recycles the row.
  return <AuthenticatedImage key={uri} uri={uri} {...props} />;
}

type AuthenticatedImageProps = { uri: string } & Omit<AttachmentImageProps, "attachmentId">;

/** A loaded image keeps its source. A failed one retries after a token refresh or a reconnect. */
function AuthenticatedImage({ uri, fallback, ...imageProps }: AuthenticatedImageProps) {
  const dispatch = useAppDispatch();
  const authorization = useSelector(selectAuthorization);
  const isOnline = useSelector(selectIsOnline);
  const [attempt, setAttempt] = useState({ authorization, isOnline, hasFailed: false });
  const source = useMemo(
    () => ({ uri, cacheKey: uri, headers: { Authorization: attempt.authorization } }),
    [uri, attempt.authorization],
  );

  const canRetry = attempt.authorization !== authorization || attempt.isOnline !== isOnline;
  if (attempt.hasFailed && canRetry) setAttempt({ authorization, isOnline, hasFailed: false });

  function handleError(): void {
    setAttempt({ ...attempt, hasFailed: true });
    if (isOnline) void dispatch(refreshTokenIfExpired());
  }

  if (attempt.hasFailed) return fallback;
  return (
    <Image
      {...imageProps}
      alt=""
      source={source}
      cachePolicy="memory-disk"
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
