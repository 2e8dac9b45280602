import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Header,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
} from '@/core/components';

import { useAccountEmail, useAccountServices } from '../../use-account';
import { AccountActions } from './_account-actions';
import { AccountIntroduction } from './_account-introduction';
import { AccountSyncCard } from './_account-sync-card';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const email = useAccountEmail();
  const { syncStore } = useAccountServices();
  const [wasDeleted, setWasDeleted] = useState(false);

  if (email === undefined)
    return (
      <AccountIntroduction
        wasDeleted={wasDeleted}
        onLeave={() => setWasDeleted(false)}
      />
    );
  return (
    <Screen
      header={<Header navigation="back" title={t('title')} />}
      onRefresh={syncStore.getState().syncNow}
    >
      <ListCard>
        <ListRow icon={UserRound} title={email} subtitle={t('signedIn')} />
      </ListCard>
      <Section title={t('sync.title')}>
        <AccountSyncCard />
      </Section>
      <Section title={t('manage')}>
        <AccountActions onDeleted={() => setWasDeleted(true)} />
      </Section>
      <Text variant="detail" color="textMuted" centered>
        {t('privacy')}
      </Text>
    </Screen>
  );
}
