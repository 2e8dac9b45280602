import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, shadows, useColors, useColorSchemeName } from '@/core/theme';

interface Props extends ViewProps {
  readonly radius?: number;
}

/** A floating surface that blurs what lies behind it. */
export function BlurredSurface({
  radius = radii.card,
  style,
  children,
  ...viewProps
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      {...viewProps}
      style={[{ borderRadius: radius, boxShadow: shadows.floating }, style]}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.clip, { borderRadius: radius }]}
      >
        <BlurView
          tint={useColorSchemeName()}
          intensity={50}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            StyleSheet.absoluteFill,
            {
              borderRadius: radius,
              borderWidth: 1,
              borderColor: colors.floatingBorder,
              backgroundColor: colors.surfaceTranslucent,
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
