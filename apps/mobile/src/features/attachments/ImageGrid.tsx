import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { createStyles } from "../../theme/createStyles";
import { radius, spacing } from "../../theme/tokens";
import { FileThumbnail } from "./FileThumbnail";
import { type DraftFile, getFileKey, isLocalFile, isUploadedFile } from "./localFiles";
import { UploadProgress } from "./UploadProgress";

const MAX_CELL_COUNT = 4;
const CELL_ASPECT_RATIO = 4 / 3;
// A single image keeps its own shape within these bounds.
const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 3;

function getSingleAspectRatio(image: DraftFile): number {
  if (isLocalFile(image) || !image.width || !image.height) return CELL_ASPECT_RATIO;
  return Math.min(Math.max(image.width / image.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

interface ImageGridProps {
  files: DraftFile[];
  onLongPress?: () => void;
}

/** The images among `files`, two in a row. A press opens the gallery. */
export function ImageGrid({ files, onLongPress }: ImageGridProps) {
  const styles = useStyles();
  const images = files.filter((file) => file.kind === "image");
  const [firstImage] = images;
  if (!firstImage) return null;

  const cells = images.slice(0, MAX_CELL_COUNT);
  const rows = cells.length > 2 ? [cells.slice(0, -2), cells.slice(-2)] : [cells];
  const aspectRatio = images.length > 1 ? 2 * CELL_ASPECT_RATIO : getSingleAspectRatio(firstImage);

  return (
    <View style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { aspectRatio }]}>
          {row.map((image) => (
            <ImageCell
              key={getFileKey(image)}
              image={image}
              images={images}
              onLongPress={onLongPress}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface ImageCellProps {
  image: DraftFile;
  images: DraftFile[];
  onLongPress?: () => void;
}

function ImageCell({ image, images, onLongPress }: ImageCellProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const position = images.indexOf(image) + 1;
  const hiddenCount = position === MAX_CELL_COUNT ? images.length - position : 0;

  function openGallery(): void {
    const uploadedImages = images.filter(isUploadedFile);
    const initialIndex = uploadedImages.findIndex(({ id }) => id === getFileKey(image));
    navigation.navigate("Gallery", { images: uploadedImages, initialIndex });
  }

  return (
    <Touchable
      aria-label={images.length > 1 ? `Photo ${position} of ${images.length}` : "Photo"}
      disabled={isLocalFile(image)}
      onPress={openGallery}
      onLongPress={onLongPress}
      style={styles.cell}
    >
      <FileThumbnail file={image} />
      {hiddenCount > 0 && (
        <>
          <View style={[StyleSheet.absoluteFill, styles.scrim]} />
          <Text variant="headline" color="onHeader">
            +{hiddenCount}
          </Text>
        </>
      )}
      <UploadProgress file={image} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { gap: spacing.xxs, overflow: "hidden", borderRadius: radius.control },
  row: { flexDirection: "row", gap: spacing.xxs, width: "100%" },
  cell: { flex: 1, alignItems: "center", justifyContent: "center" },
  scrim: { backgroundColor: colors.header, opacity: 0.7 },
}));
