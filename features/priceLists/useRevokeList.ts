import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../components/overlays/dialogStore';
import { showToast } from '../../components/overlays/toastStore';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatListCode } from '../../lib/priceLists/listCode';
import { markListRevoked } from '../../lib/priceLists/publishedLists';
import { describeApiError } from '../account/describeApiError';
import { runAuthorized } from '../account/useSession';

interface ListRevocation {
  confirmAndRevoke: () => Promise<void>;
  isRevoking: boolean;
  /** Set after a failed attempt, which leaves the list live. */
  failureMessage: string | null;
}

export function useRevokeList(code: string): ListRevocation {
  const { t } = useTranslation();
  const { haptics, priceLists, secureStore } = useServices();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();
  const describeFailure = (error: unknown): string =>
    t('priceLists.detail.revokeFailed', { reason: describeApiError(error, t) });
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => runAuthorized(secureStore, ({ token }) => priceLists.revokeList(token, code)),
    onSuccess: () =>
      writeLedger((database) => markListRevoked(database, code), {
        message: t('priceLists.detail.revoked'),
      }),
    onError(failure) {
      haptics.error();
      // The seller may have left the screen while the request ran.
      if (!navigation.isFocused()) showToast({ tone: 'danger', message: describeFailure(failure) });
    },
  });

  async function confirmAndRevoke(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'ban-outline',
      tone: 'danger',
      title: t('priceLists.detail.revokeTitle'),
      message: t('priceLists.detail.revokeMessage', { code: formatListCode(code) }),
      confirmLabel: t('priceLists.detail.revokeConfirm'),
    });
    if (isConfirmed) mutate();
  }

  return {
    confirmAndRevoke,
    isRevoking: isPending,
    failureMessage: error && describeFailure(error),
  };
}
