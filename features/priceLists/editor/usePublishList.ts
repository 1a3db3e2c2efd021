import { useEffect, useRef, useState } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/overlays/toastStore';
import { useLedgerWrite } from '../../../hooks/useLedgerWrite';
import { useServices } from '../../../hooks/useServices';
import { buildListInput, type PriceListDraft } from '../../../lib/priceLists/draft';
import { markListRevoked, savePublishedList } from '../../../lib/priceLists/publishedLists';
import { ApiError } from '../../../services/api/apiError';
import { uploadMissingPhotos } from '../../../services/backup/photoTransfer';
import { describeApiError } from '../../account/describeApiError';
import { runAuthorized, type Credentials } from '../../account/useSession';

export type PublishState =
  | { phase: 'idle' }
  | { phase: 'uploading'; completedCount: number; photoCount: number }
  | { phase: 'sending' }
  | { phase: 'failed'; message: string };

interface PublishRequest {
  draft: PriceListDraft;
  title: string;
  /** The live list to replace, or null for a new code. */
  code: string | null;
}

interface ListPublisher {
  state: PublishState;
  /** Resolves to the list's code, or to null if it was not published. */
  publishList: (request: PublishRequest) => Promise<string | null>;
  /** Stops the photo upload, after which nothing is published. */
  cancelUpload: () => void;
}

function describeFailure(error: unknown, isListSent: boolean, t: TFunction): string {
  if (error instanceof ApiError) {
    // The request may have arrived although its reply did not.
    if (isListSent && error.kind === 'timeout') return t('priceLists.preview.unconfirmed');
    if (error.code === 'payload_too_large') return t('priceLists.preview.tooLarge');
    if (error.code === 'quota_exceeded') return t('priceLists.preview.overQuota');
  }
  return t('priceLists.preview.failed', { reason: describeApiError(error, t) });
}

export function usePublishList(): ListPublisher {
  const { t } = useTranslation();
  const services = useServices();
  const writeLedger = useLedgerWrite();
  const [state, setState] = useState<PublishState>({ phase: 'idle' });
  const uploadController = useRef<AbortController>(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      uploadController.current?.abort();
    };
  }, []);

  /** The seller may leave the preview while the list is being sent. */
  function showFailure(message: string): void {
    if (isMounted.current) setState({ phase: 'failed', message });
    else showToast({ tone: 'danger', message });
  }

  /** Returns the number of photos that could not be uploaded. */
  async function uploadPhotos(token: string, { items }: PriceListDraft): Promise<number> {
    const photoKeys = [...new Set(items.flatMap((item) => item.photoKey ?? []))];
    if (photoKeys.length === 0) return 0;
    const photoCount = photoKeys.length;
    const onProgress = (fraction: number): void =>
      setState({
        phase: 'uploading',
        completedCount: Math.round(fraction * photoCount),
        photoCount,
      });
    uploadController.current = new AbortController();
    const { signal } = uploadController.current;
    onProgress(0);
    const skippedKeys = await uploadMissingPhotos(services, token, photoKeys, {
      signal,
      onProgress,
    });
    if (signal.aborted) throw new ApiError('cancelled');
    return skippedKeys.length;
  }

  async function sendList(
    { email, token }: Credentials,
    { draft, title, code }: PublishRequest,
    skippedPhotoCount: number,
  ): Promise<string | null> {
    setState({ phase: 'sending' });
    const input = buildListInput(draft, title);
    const summary = await (code
      ? services.priceLists.republishList(token, code, input)
      : services.priceLists.publishList(token, input));
    if (!summary) {
      if (code) await writeLedger((database) => markListRevoked(database, code));
      showFailure(t('priceLists.preview.revokedElsewhere'));
      return null;
    }
    const successMessage = t(
      code ? 'priceLists.preview.republished' : 'priceLists.preview.published',
    );
    const result = await writeLedger(
      (database) =>
        savePublishedList(database, email, summary, {
          productIds: draft.productIds,
          items: input.items,
        }),
      {
        message:
          skippedPhotoCount > 0
            ? t('priceLists.preview.skippedPhotos', { count: skippedPhotoCount })
            : successMessage,
      },
    );
    if (!result.ok)
      showToast({
        tone: 'danger',
        message: t('priceLists.preview.notRecorded', { code: summary.code }),
      });
    return summary.code;
  }

  async function publishList(request: PublishRequest): Promise<string | null> {
    let isListSent = false;
    try {
      return await runAuthorized(services.secureStore, async (credentials) => {
        const skippedPhotoCount = await uploadPhotos(credentials.token, request.draft);
        isListSent = true;
        return sendList(credentials, request, skippedPhotoCount);
      });
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'cancelled') setState({ phase: 'idle' });
      else showFailure(describeFailure(error, isListSent, t));
      return null;
    }
  }

  return { state, publishList, cancelUpload: () => uploadController.current?.abort() };
}
