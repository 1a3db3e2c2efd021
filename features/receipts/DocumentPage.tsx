import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { radii, themes } from '../../constants/theme';
import { ThemeContext } from '../../hooks/useTheme';
import type { CustomerDocument, DocumentRow } from './customerDocument';
import { PaymentSection } from './PaymentSection';

const STATUS_BADGES = {
  unpaid: { tone: 'warning', icon: 'ellipse-outline' },
  partPaid: { tone: 'warning', icon: 'time' },
  paid: { tone: 'success', icon: 'checkmark-circle' },
} as const;

function ItemRow({ row: { title, details, amount } }: { row: DocumentRow }): ReactElement {
  return (
    <View accessible>
      <Row align="flex-start">
        <Text variant="detail" weight="medium" style={styles.title}>
          {title}
        </Text>
        <Text variant="detail" weight="semibold" align="right" style={styles.amount}>
          {amount}
        </Text>
      </Row>
      <Text variant="caption" color="muted">
        {details.join('\n')}
      </Text>
    </View>
  );
}

interface DocumentPageProps {
  document: CustomerDocument;
  /** The number of leading rows to draw. */
  rowCount: number;
  ref: Ref<View>;
}

/**
 * The view that is captured as the picture, light in either colour scheme. It has no shadow or
 * gradient, which iOS omits when it captures a tall view, and no rounded corners, which would be
 * transparent.
 */
export function DocumentPage({ document, rowCount, ref }: DocumentPageProps): ReactElement {
  const { t } = useTranslation();
  const { title, shop, status, fields, columnLabels, rows, totals, balance } = document;
  return (
    <ThemeContext value={themes.light}>
      <View ref={ref} collapsable={false} style={styles.page}>
        <Column gap={4} style={styles.masthead}>
          {shop.shopName !== null && (
            <Text variant="title" color="onHeader">
              {shop.shopName}
            </Text>
          )}
          <Row justify="space-between">
            <Text
              role="heading"
              variant={shop.shopName === null ? 'title' : 'body'}
              color={shop.shopName === null ? 'onHeader' : 'onHeaderMuted'}
            >
              {title}
            </Text>
            <Badge label={t(`receipts.statuses.${status}`)} {...STATUS_BADGES[status]} />
          </Row>
        </Column>
        <Column gap={14} style={styles.body}>
          <Column gap={4}>
            {fields.map((field) => (
              <ValueRow key={field.label} {...field} />
            ))}
          </Column>
          <Column gap={8}>
            <Row justify="space-between" style={styles.columnLabels}>
              <Text variant="caption" weight="medium" color="muted">
                {columnLabels.rows}
              </Text>
              <Text variant="caption" weight="medium" color="muted">
                {columnLabels.amounts}
              </Text>
            </Row>
            {rows.slice(0, rowCount).map((row, index) => (
              <ItemRow key={index} row={row} />
            ))}
            {rows.length > rowCount && (
              <Text variant="detail" color="muted">
                {t('receipts.moreLines', { count: rows.length - rowCount })}
              </Text>
            )}
          </Column>
          {totals.length > 0 && (
            <Column gap={6}>
              <Divider />
              {totals.map(({ label, value, isEmphasized }, index) => (
                <ValueRow key={index} label={label} value={value} isTotal={isEmphasized} />
              ))}
            </Column>
          )}
          <Row
            accessible
            wrap
            justify="space-between"
            gap={0}
            style={[styles.balance, !document.requestsPayment && styles.settledBalance]}
          >
            <Text variant="label">{balance.label}</Text>
            <Text variant="display" color={document.requestsPayment ? 'primary' : 'success'}>
              {balance.value}
            </Text>
          </Row>
          {document.requestsPayment && <PaymentSection shop={shop} />}
          <Text variant="caption" color="muted" align="center">
            {t('receipts.thanks')}
          </Text>
        </Column>
      </View>
    </ThemeContext>
  );
}

const { colors } = themes.light;

const styles = StyleSheet.create({
  page: { backgroundColor: colors.card },
  masthead: {
    padding: 18,
    backgroundColor: colors.primary,
    borderBottomWidth: 3,
    borderBottomColor: colors.accent,
  },
  body: { padding: 18 },
  columnLabels: { paddingBottom: 6, borderBottomWidth: 1, borderBottomColor: colors.border },
  title: { flex: 1 },
  amount: { maxWidth: '60%' },
  balance: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.warningTint,
  },
  settledBalance: { backgroundColor: colors.successTint },
});
