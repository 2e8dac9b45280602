import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/core/theme';

import { Button } from './button';
import { IconDisc } from './icon';
import { Text } from './text';

interface Props {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message?: string;
  readonly tone?: Tone;
  readonly action?: {
    readonly label: string;
    readonly onPress: () => void;
    readonly loading?: boolean;
  };
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} tone={tone} diameter={56} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" centered>
          {title}
        </Text>
        {message ? (
          <Text variant="paragraph" color="textMuted" centered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="secondary" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  texts: { maxWidth: 340, gap: spacing.xs },
});
