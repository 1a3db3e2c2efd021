import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTextError } from '../../components/form/fieldErrors';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { spacing } from '../../constants/theme';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { buildContactInput, type Contact } from '../../lib/contacts/contact';
import { saveContact } from '../../lib/contacts/contactWrites';
import { createId } from '../../lib/database/id';
import { TEXT_LIMITS } from '../../lib/database/validation';
import { useDuplicateContact } from './useDuplicateContact';

interface QuickCreateRowProps {
  name: string;
  onCreate: (contact: Contact) => void;
}

/** Saves a customer who has only a name. */
export function QuickCreateRow({ name, onCreate }: QuickCreateRowProps): ReactElement {
  const { t } = useTranslation();
  const writeLedger = useLedgerWrite();
  const isDuplicate = useDuplicateContact(name, null);
  const { handlePress } = useAsyncPress(async () => {
    const result = await writeLedger((database) =>
      saveContact(database, buildContactInput(createId(), name)),
    );
    if (result.ok) onCreate(result.value);
  });
  const error = getTextError(t, name, TEXT_LIMITS.name);
  return (
    <View style={styles.row}>
      {error ? (
        <Notice tone="danger" message={error} />
      ) : (
        <ListRow
          icon="person-add-outline"
          tone={isDuplicate ? 'warning' : 'success'}
          title={t('contacts.picker.create', { name })}
          subtitle={t(
            isDuplicate ? 'contacts.picker.createDuplicate' : 'contacts.picker.createDescription',
          )}
          trailing={null}
          onPress={handlePress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.cardGap } });
