import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/core/components';
import { createThemedStyles, radii, sizes, spacing } from '@/core/theme';

interface Props {
  readonly stepIndex: number;
  readonly stepCount: number;
  readonly onBack: (() => void) | undefined;
}

/** The steps as stops on a line. */
export function IntroProgress({
  stepIndex,
  stepCount,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('common:actions.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View
        accessible
        role="progressbar"
        aria-label={t('step', { number: stepIndex + 1, total: stepCount })}
        style={styles.row}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {index > 0 && (
              <View
                style={[styles.rail, index <= stepIndex && styles.reached]}
              />
            )}
            <View style={[styles.dot, index <= stepIndex && styles.reached]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  back: { position: 'absolute', left: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  rail: {
    width: spacing.xxl,
    marginHorizontal: -1,
    borderTopWidth: 4,
    borderColor: colors.outline,
  },
  dot: {
    width: 14,
    height: 14,
    borderWidth: 3.5,
    borderRadius: radii.full,
    borderColor: colors.outline,
  },
  reached: { borderColor: colors.accent },
}));
