import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { getTextError } from '../../../components/form/fieldErrors';
import { FormTextField } from '../../../components/form/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout/Stack';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { TEXT_LIMITS } from '../../../lib/database/validation';
import { findDuplicateProduct } from '../../../lib/products/productQueries';
import { buildInitials } from '../../../lib/search/initials';
import { PhotoField } from './PhotoField';
import type { ProductFormValues } from './productForm';

interface NameCardProps {
  productId: string;
  autoFocus: boolean;
  onPickPhoto: (photoKey: string) => void;
}

export function NameCard({ productId, autoFocus, onPickPhoto }: NameCardProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ProductFormValues>();
  const [name, hasCustomInitials] = useWatch({ control, name: ['name', 'hasCustomInitials'] });
  const duplicate = useLedgerQuery(['duplicateProduct', name, productId], (database) =>
    findDuplicateProduct(database, name, productId),
  );

  function generateInitials(text: string): void {
    setValue('hasCustomInitials', false, { shouldDirty: true });
    setValue('initials', buildInitials(text), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('products.editor.name')}
        autoFocus={autoFocus}
        validate={(text) => getTextError(t, text, TEXT_LIMITS.name, true)}
        warning={duplicate.data ? t('products.editor.duplicateName') : undefined}
        onChangeText={hasCustomInitials ? undefined : generateInitials}
      />
      <Row gap={14} align="flex-start">
        <PhotoField control={control} onPick={onPickPhoto} />
        <FormTextField
          grow
          control={control}
          name="initials"
          label={t('products.editor.initials')}
          hint={t('products.editor.initialsHint')}
          placeholder={buildInitials(name)}
          autoCapitalize="none"
          autoCorrect={false}
          validate={(text, values) =>
            values.hasCustomInitials ? getTextError(t, text, TEXT_LIMITS.initials) : undefined
          }
          onChangeText={(text) =>
            setValue('hasCustomInitials', text.trim() !== '', { shouldDirty: true })
          }
          trailing={
            hasCustomInitials && (
              <IconButton
                icon="refresh"
                color="muted"
                label={t('products.editor.resetInitials')}
                onPress={() => generateInitials(name)}
              />
            )
          }
        />
      </Row>
    </Card>
  );
}
