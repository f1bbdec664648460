import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import PlusIcon from "lucide-react-native/icons/plus";
import XIcon from "lucide-react-native/icons/x";
import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { useSelector } from "react-redux";

import { Icon } from "../../components/Icon";
import { IconText } from "../../components/IconText";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { createStyles } from "../../theme/createStyles";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { FileThumbnail } from "./FileThumbnail";
import { getFileType } from "./fileTypes";
import { type DraftFile, getFileKey } from "./localFiles";
import { UploadProgress } from "./UploadProgress";
import { selectUpload } from "./uploadsSlice";

const TILE_SIZE = 76;

interface AttachmentStripProps {
  files: DraftFile[];
  onRemove?: (file: DraftFile) => void;
  /** Adds a last tile that picks more files. */
  onAdd?: () => void;
}

/** The files of a form, in a row that scrolls to its end when a file is added. */
export function AttachmentStrip({ files, onRemove, onAdd }: AttachmentStripProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const previousFileCountRef = useRef(files.length);

  function scrollToAddedFile(): void {
    if (files.length > previousFileCountRef.current) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
    previousFileCountRef.current = files.length;
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToAddedFile}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.strip}
    >
      {files.map((file) => (
        <FileTile
          key={getFileKey(file)}
          file={file}
          onRemove={onRemove && (() => onRemove(file))}
        />
      ))}
      {onAdd && (
        <Touchable aria-label="Add a photo or document" onPress={onAdd} style={styles.addTile}>
          <Icon icon={PlusIcon} />
        </Touchable>
      )}
    </ScrollView>
  );
}

function FileTile({ file, onRemove }: { file: DraftFile; onRemove?: () => void }) {
  const styles = useStyles();
  const hasFailed = useSelector(
    (state: RootState) => selectUpload(state, getFileKey(file))?.status === "failed",
  );

  return (
    <View style={styles.tile}>
      {file.kind === "image" ? <FileThumbnail file={file} /> : <DocumentSummary file={file} />}
      <UploadProgress file={file} />
      {hasFailed && (
        <View style={styles.failure}>
          <IconText icon={CircleAlertIcon} text="Failed" color="error" />
        </View>
      )}
      {onRemove && (
        <Touchable aria-label={`Remove ${file.fileName}`} onPress={onRemove} style={styles.remove}>
          <View style={styles.removeBadge}>
            <Icon icon={XIcon} size={12} color="surface" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

function DocumentSummary({ file }: { file: DraftFile }) {
  const styles = useStyles();
  const { icon: Glyph, tone } = getFileType(file);
  const { foreground } = useTheme().tones[tone];

  return (
    <View style={styles.document}>
      <Glyph size={20} color={foreground} />
      <Text
        variant="caption"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {file.fileName}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Extends over the screen's margins, so that tiles scroll out at its edges.
  scrollView: { marginHorizontal: -spacing.lg },
  strip: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    minWidth: TILE_SIZE,
    height: TILE_SIZE,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  addTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.onSurfaceMuted,
    borderRadius: radius.control,
  },
  document: { maxWidth: 2 * TILE_SIZE, gap: spacing.sm, padding: spacing.md },
  failure: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    alignItems: "center",
    backgroundColor: colors.errorContainer,
  },
  remove: {
    position: "absolute",
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    padding: spacing.xs,
  },
  removeBadge: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.onSurfaceVariant,
  },
}));
