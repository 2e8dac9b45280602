import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Line } from '@/core/api/types';
import { createThemedStyles, radii, sizes, spacing } from '@/core/theme';
import { useDescribeLine } from '@/core/transit/use-describe-line';

import { Icon } from './icon';
import { LineBadge } from './line-badge';
import { Touchable } from './touchable';

interface Props {
  readonly line: Line;
  readonly selected: boolean;
  /** For a line that the filter hides. */
  readonly dimmed?: boolean;
  readonly onPress: () => void;
}

/** A line badge that toggles the line in a filter. */
export function LineChip({
  line,
  selected,
  dimmed,
  onPress,
}: Props): ReactElement {
  const describeLine = useDescribeLine();
  const styles = useStyles();
  return (
    <Touchable
      testID={`line-chip-${line.shortName}`}
      role="checkbox"
      aria-checked={selected}
      aria-label={describeLine(line)}
      onPress={onPress}
      style={styles.target}
    >
      <LineBadge line={line} size="large" dimmed={dimmed} />
      {selected && (
        <View style={styles.mark}>
          <Icon icon={Check} size={sizes.iconSmall - 3} color="background" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  mark: {
    position: 'absolute',
    top: 0,
    right: -spacing.xs - 1,
    padding: spacing.xxs,
    borderWidth: 1.5,
    borderRadius: radii.full,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));
