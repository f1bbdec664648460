import { Children, Fragment, isValidElement, type PropsWithChildren } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import { createStyles } from "../theme/createStyles";
import { radius, spacing } from "../theme/tokens";
import { SectionTitle } from "./SectionTitle";

interface CardProps extends PropsWithChildren {
  title?: string;
}

/** An outlined box with a divider between its children. Renders nothing without children. */
export function Card({ title, children }: CardProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <View style={styles.section}>
      {!!title && <SectionTitle title={title} />}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  card: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
