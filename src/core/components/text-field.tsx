import {
  type ComponentPropsWithRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { TextInput, View } from 'react-native';

import {
  createThemedStyles,
  fonts,
  radii,
  sizes,
  spacing,
  typography,
  useColors,
  useColorSchemeName,
} from '@/core/theme';

import { Text } from './text';

export type InputProps = Omit<ComponentPropsWithRef<typeof TextInput>, 'style'>;

/** A borderless text input in the theme's font and colours. */
export function Input(props: InputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance={useColorSchemeName()}
      maxFontSizeMultiplier={2}
      {...props}
      style={useStyles().input}
    />
  );
}

interface TextFieldProps extends InputProps {
  readonly label: string;
  readonly error?: string;
  readonly hint?: string;
  readonly trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label" style={styles.caption}>
        {label}
      </Text>
      <View style={[styles.box, error !== undefined && styles.invalid]}>
        <Input aria-label={label} {...inputProps} />
        {trailing}
      </View>
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="detail"
          color={error ? 'danger' : 'textMuted'}
          style={styles.caption}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  field: { gap: spacing.xs + spacing.xxs },
  caption: { paddingHorizontal: spacing.xs },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  invalid: { borderColor: colors.danger },
}));
