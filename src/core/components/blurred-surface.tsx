import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { radii, shadows, useColors, useColorSchemeName } from '@/core/theme';

// Android blurs only a target view that is passed in; without a blur, text would show through.
const HAS_BLUR = Platform.OS !== 'android';

interface Props extends ViewProps {
  readonly radius?: number;
}

/** A floating surface that blurs what lies behind it. It is opaque on Android. */
export function BlurredSurface({
  radius = radii.card,
  style,
  children,
  ...viewProps
}: Props): ReactElement {
  const colors = useColors();
  const scheme = useColorSchemeName();
  return (
    <View
      {...viewProps}
      style={[{ borderRadius: radius, boxShadow: shadows.floating }, style]}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.clip, { borderRadius: radius }]}
      >
        {HAS_BLUR && (
          <BlurView
            tint={scheme}
            intensity={50}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View
          style={[
            StyleSheet.absoluteFill,
            {
              borderRadius: radius,
              borderWidth: 1,
              borderColor: colors.floatingBorder,
              backgroundColor: HAS_BLUR
                ? colors.surfaceTranslucent
                : colors.surface,
            },
          ]}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});
