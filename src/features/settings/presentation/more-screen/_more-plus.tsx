import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Shapes from 'lucide-react-native/icons/shapes';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Section } from '@/core/components';
import { useAccountEmail } from '@/features/account';
import { PlusMark, useHasPlus } from '@/features/plus';

// Each of these routes shows the Plus screen to a free user.
const PLUS_ROWS = [
  { href: '/offline', icon: CloudDownload, titleKey: 'plus.offline' },
  { href: '/widgets', icon: LayoutGrid, titleKey: 'plus.widgets' },
  { href: '/app-icon', icon: Shapes, titleKey: 'plus.appIcon' },
] as const;

export function MorePlus(): ReactElement {
  const { t } = useTranslation(['settings', 'account']);
  const hasPlus = useHasPlus();
  const accountEmail = useAccountEmail();
  return (
    <Section title={t('plus.section')}>
      <ListCard>
        <ListRow
          icon={Sparkles}
          tone="warning"
          title={t('plus.title')}
          subtitle={t(hasPlus ? 'plus.active' : 'plus.offer')}
          onPress={() => router.push('/plus')}
        />
        <ListRow
          icon={User}
          title={t('account:title')}
          subtitle={accountEmail}
          trailing={<PlusMark />}
          onPress={() => router.push('/account')}
        />
        {PLUS_ROWS.map(({ href, icon, titleKey }) => (
          <ListRow
            key={href}
            icon={icon}
            title={t(titleKey)}
            trailing={<PlusMark />}
            onPress={() => router.push(href)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
