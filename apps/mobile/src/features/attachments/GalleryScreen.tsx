import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import ImageOffIcon from "lucide-react-native/icons/image-off";
import ShareIcon from "lucide-react-native/icons/share";
import { useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import type { AttachmentResponse } from "../../api/schema";
import { HeaderIconButton } from "../../components/HeaderIconButton";
import { IconText } from "../../components/IconText";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Text } from "../../components/Text";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { AttachmentImage } from "./AttachmentImage";
import { buildRemoteFile } from "./downloadThunks";
import { useRemoteFile } from "./useRemoteFile";

// A larger image is decoded at screen size, because its bitmap could exhaust the phone's memory.
const MAX_FULL_RESOLUTION_PIXELS = 13_000_000;

type GalleryScreenProps = StaticScreenProps<{ images: AttachmentResponse[]; initialIndex: number }>;

export function GalleryScreen({ route }: GalleryScreenProps) {
  const { images, initialIndex } = route.params;
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom;
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [viewport, setViewport] = useState<GalleryImageProps["viewport"]>(useWindowDimensions());
  const { presentFile } = useRemoteFile("shareFile");
  const currentImage = images[index];

  function shiftIndex(offset: number): void {
    galleryRef.current?.setIndex((index + offset + images.length) % images.length);
  }

  return (
    <View style={[styles.screen, { paddingBottom }]}>
      <ScreenHeader
        title={currentImage?.fileName}
        dismissButton="close"
        action={
          <HeaderIconButton
            icon={ShareIcon}
            label="Share photo"
            onPress={() => currentImage && presentFile(buildRemoteFile(currentImage))}
          />
        }
      />
      <View style={styles.viewport} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
        <Gallery
          ref={galleryRef}
          data={images}
          initialIndex={initialIndex}
          windowSize={3}
          gap={spacing.lg}
          keyExtractor={(image) => image.id}
          renderItem={(image) => <GalleryImage image={image} viewport={viewport} />}
          onIndexChange={setIndex}
          onSwipe={(direction) => direction === "down" && navigation.goBack()}
        />
      </View>
      {images.length > 1 && (
        <View style={styles.pager}>
          <HeaderIconButton
            icon={ChevronLeftIcon}
            label="Previous photo"
            onPress={() => shiftIndex(-1)}
          />
          <Text aria-live="polite" variant="label" color="onHeader">
            {index + 1} of {images.length}
          </Text>
          <HeaderIconButton
            icon={ChevronRightIcon}
            label="Next photo"
            onPress={() => shiftIndex(1)}
          />
        </View>
      )}
    </View>
  );
}

interface GalleryImageProps {
  image: AttachmentResponse;
  viewport: { width: number; height: number };
}

/** The cached thumbnail shows until the original covers it. */
function GalleryImage({ image, viewport }: GalleryImageProps) {
  const styles = useStyles();
  const width = image.width ?? viewport.width;
  const height = image.height ?? viewport.height;

  return (
    <View
      accessible
      role="img"
      aria-label={image.fileName}
      style={[styles.image, fitContainer(width / height, viewport)]}
    >
      <AttachmentImage
        attachmentId={image.id}
        fallback={<IconText icon={ImageOffIcon} text="This photo didn't load. Open it again." />}
      />
      <AttachmentImage
        attachmentId={image.id}
        variant="original"
        allowDownscaling={width * height > MAX_FULL_RESOLUTION_PIXELS}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  viewport: { flex: 1 },
  image: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surfaceVariant,
    pointerEvents: "none",
  },
  pager: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.xxl },
}));
