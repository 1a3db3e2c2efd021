import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlays/toastStore';
import { radii, shadows } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { countImageRows, formatDocumentText, type CustomerDocument } from './customerDocument';
import { DocumentPage } from './DocumentPage';

interface DocumentScreenProps {
  document: CustomerDocument;
  subtitle: string;
  /** Controls above the page. */
  children?: ReactNode;
}

/** Shows a document as the customer will receive it, with the actions that share it. */
export function DocumentScreen({
  document,
  subtitle,
  children,
}: DocumentScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { sharing, viewCapture } = useServices();
  const copyText = useCopyText();
  const pageRef = useRef<View>(null);
  const rowCount = countImageRows(document.rows);
  const fitsImage = rowCount === document.rows.length;
  const hasShopDetails = Object.values(document.shop).some((value) => value !== null);

  async function shareImage(): Promise<void> {
    const path = `cache/receipts/${document.fileName}.png` as const;
    await viewCapture.capture(pageRef, path);
    await sharing.shareFile(path, { mimeType: 'image/png', title: document.title });
  }

  function showShareFailure(): void {
    showToast({ tone: 'danger', message: t('receipts.shareFailed') });
  }

  function openShopDetails(): void {
    navigation.navigate('ShopDetails');
  }

  return (
    <ScrollScreen
      title={document.title}
      subtitle={subtitle}
      actions={[
        {
          icon: 'copy-outline',
          label: t('receipts.copyText'),
          onPress: () => copyText(formatDocumentText(document, t)),
        },
        { icon: 'storefront-outline', label: t('receipts.shop.title'), onPress: openShopDetails },
      ]}
      footer={
        <>
          <Button
            grow
            variant={fitsImage ? 'secondary' : 'primary'}
            label={t('receipts.shareText')}
            onPress={() =>
              sharing.shareText(formatDocumentText(document, t)).catch(showShareFailure)
            }
          />
          {fitsImage && (
            <Button
              grow
              icon="share-outline"
              label={t('receipts.shareImage')}
              onPress={() => shareImage().catch(showShareFailure)}
            />
          )}
        </>
      }
    >
      {children}
      {!hasShopDetails && (
        <Notice
          icon="storefront-outline"
          message={t('receipts.setUpShop')}
          action={{ label: t('receipts.setUp'), onPress: openShopDetails }}
        />
      )}
      {!fitsImage && <Notice tone="warning" message={t('receipts.tooLong')} />}
      <View style={styles.frame}>
        <DocumentPage ref={pageRef} document={document} rowCount={rowCount} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, overflow: 'hidden', boxShadow: shadows.card },
});
