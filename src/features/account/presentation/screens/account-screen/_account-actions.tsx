import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListCard, ListRow } from '@/core/components';

import { AccountFailureBanner } from '../../account-failure-banner';
import { useAccountServices } from '../../use-account';
import { useRequest } from '../../use-request';

export function AccountActions({
  onDeleted,
}: {
  readonly onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation('account');
  const { authClient } = useAccountServices();
  const { pending, failure, runRequest, clearFailure } = useRequest<'delete'>();
  const [dialog, setDialog] = useState<'signOut' | 'delete'>();

  function closeDialog(): void {
    setDialog(undefined);
    clearFailure();
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={KeyRound}
          title={t('password.open')}
          onPress={() => router.push('/new-password')}
        />
        <ListRow
          icon={LogOut}
          title={t('signOut.action')}
          showsChevron={false}
          onPress={() => setDialog('signOut')}
        />
        <ListRow
          icon={Trash2}
          tone="danger"
          title={t('delete.action')}
          showsChevron={false}
          onPress={() => setDialog('delete')}
        />
      </ListCard>
      <ConfirmDialog
        isOpen={dialog === 'signOut'}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={authClient.signOut}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        destructive
        isOpen={dialog === 'delete'}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        loading={pending !== undefined}
        onConfirm={() =>
          runRequest('delete', () => authClient.deleteAccount().map(onDeleted))
        }
        onCancel={closeDialog}
      >
        <AccountFailureBanner failure={failure} />
      </ConfirmDialog>
    </>
  );
}
