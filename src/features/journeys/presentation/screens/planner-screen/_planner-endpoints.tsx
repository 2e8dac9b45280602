import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Icon,
  IconButton,
  Separator,
  Text,
  Touchable,
} from '@/core/components';
import { sizes, spacing } from '@/core/theme';

import { CURRENT_LOCATION, type EndpointName } from '../../../domain/search';
import { usePlanner } from '../../journey-services';
import { useEndpointLabels, useEndpoints } from './_use-endpoints';

const STOP_ICONS = { from: CircleDot, to: MapPin };

interface FieldProps {
  readonly name: EndpointName;
  readonly value: string | undefined;
  readonly onPress: () => void;
}

function EndpointField({ name, value, onPress }: FieldProps): ReactElement {
  const { t } = useTranslation('journeys');
  const getLabel = useEndpointLabels();
  const isLocation = value === CURRENT_LOCATION;
  const label = value === undefined ? undefined : getLabel(value);
  const text =
    label?.name ??
    t(value ? 'endpoints.unknownStop' : `endpoints.${name}.placeholder`);
  const town = label && !label.name.includes(label.town) ? label.town : '';

  return (
    <Touchable
      testID={`endpoint-${name}`}
      aria-label={`${t(`endpoints.${name}.label`)}: ${text} ${town}`.trim()}
      onPress={onPress}
      style={styles.field}
    >
      <Icon
        icon={isLocation ? LocateFixed : STOP_ICONS[name]}
        size={sizes.iconMedium}
        color={isLocation ? 'accent' : 'text'}
      />
      <View style={styles.texts}>
        <Text
          variant={label ? 'bodyStrong' : 'body'}
          color={label ? 'text' : 'textMuted'}
        >
          {text}
        </Text>
        {town !== '' && (
          <Text variant="detail" color="textMuted">
            {town}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function PlannerEndpoints({
  onEdit,
}: {
  readonly onEdit: (name: EndpointName) => void;
}): ReactElement {
  const { t } = useTranslation('journeys');
  const { from, to } = useEndpoints();
  const { setEndpoints } = usePlanner();
  return (
    <Card style={styles.card}>
      <View style={styles.fields}>
        <EndpointField
          name="from"
          value={from}
          onPress={() => onEdit('from')}
        />
        <Separator />
        <EndpointField name="to" value={to} onPress={() => onEdit('to')} />
      </View>
      <IconButton
        icon={ArrowUpDown}
        label={t('endpoints.swap')}
        variant="filled"
        disabled={!from && !to}
        onPress={() => setEndpoints({ from: to, to: from })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: spacing.md,
  },
  fields: { flex: 1, marginRight: -spacing.sm },
  field: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
