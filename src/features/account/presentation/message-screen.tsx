import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header, IconDisc, Screen, Text } from '@/core/components';
import { sizes, spacing, type Tone } from '@/core/theme';

const ICON_DIAMETER = 88;

interface Props {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
  readonly title: string;
  readonly message?: ReactNode;
  readonly children?: ReactNode;
  readonly footer?: ReactNode;
  readonly onBack?: () => void;
}

/** A step of a flow that has one thing to say. */
export function MessageScreen({
  icon,
  tone,
  title,
  message,
  children,
  footer,
  onBack,
}: Props): ReactElement {
  return (
    <Screen
      header={<Header navigation="back" onNavigate={onBack} />}
      footer={footer}
      maxWidth={sizes.sidePanel}
    >
      <View aria-live="polite" style={styles.content}>
        <View style={styles.icon}>
          <IconDisc icon={icon} tone={tone} diameter={ICON_DIAMETER} />
        </View>
        <Text role="heading" variant="headline" centered>
          {title}
        </Text>
        {message ? (
          <Text variant="paragraph" color="textMuted" centered>
            {message}
          </Text>
        ) : null}
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xxl,
  },
  icon: { alignItems: 'center', marginBottom: spacing.md },
});
