import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, TextField, Touchable } from '@/core/components';
import { sizes } from '@/core/theme';

interface Props extends ComponentProps<typeof TextField> {
  /** Shows the rule for new passwords, and lets a password manager suggest one. */
  readonly isNew?: boolean;
}

export function PasswordField({ isNew, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('fields.passwordHint') : undefined}
      trailing={
        <Touchable
          aria-label={t(
            isVisible ? 'fields.hidePassword' : 'fields.showPassword'
          )}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        >
          <Icon icon={isVisible ? EyeOff : Eye} color="textMuted" />
        </Touchable>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
