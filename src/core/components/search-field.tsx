import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/core/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './text-field';

interface Props extends InputProps {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly placeholder: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} size={20} color="textMuted" />
      <Input
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label={t('actions.clear')}
          variant="plain"
          color="textMuted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md + spacing.xxs,
    paddingRight: spacing.xxs,
    borderRadius: radii.input,
    backgroundColor: colors.inputBackground,
  },
}));
