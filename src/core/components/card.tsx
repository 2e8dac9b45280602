import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '@/core/theme';

import { Text } from './text';
import { Touchable } from './touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />;
}

export function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

/** A card of rows with a separator between each two. */
export function ListCard({
  children,
  style,
  ...viewProps
}: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface SectionProps {
  readonly title: string;
  readonly action?: ReactNode;
  readonly children?: ReactNode;
}

/** A muted heading above cards. */
export function Section({
  title,
  action,
  children,
}: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.sectionHeader}>
        <Text
          role="heading"
          variant="label"
          color="textMuted"
          style={styles.sectionTitle}
        >
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

interface SectionActionProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly testID?: string;
}

export function SectionAction({
  label,
  onPress,
  testID,
}: SectionActionProps): ReactElement {
  return (
    <Touchable
      testID={testID}
      onPress={onPress}
      style={useStyles().sectionAction}
    >
      <Text variant="label" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
  separator: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.separator,
  },
  section: { gap: spacing.md, marginTop: spacing.xs },
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.xs,
  },
  sectionAction: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingHorizontal: spacing.xs,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  sectionTitle: { flex: 1, paddingHorizontal: spacing.xs },
}));
