import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { getTextError } from '../../../components/form/fieldErrors';
import { FormTextField } from '../../../components/form/FormTextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TEXT_LIMITS } from '../../../lib/database/validation';
import { AGENT_LEVELS } from '../../../lib/products/product';
import { useDuplicateContact } from '../useDuplicateContact';
import type { ContactFormValues } from './contactForm';

interface IdentityCardProps {
  control: Control<ContactFormValues>;
  contactId: string;
  autoFocus: boolean;
}

const LEVEL_OPTIONS = AGENT_LEVELS.map((level) => ({ value: level, label: String(level) }));

/** The contact's kind, name and agent level. */
export function IdentityCard({ control, contactId, autoFocus }: IdentityCardProps): ReactElement {
  const { t } = useTranslation();
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { value: level, onChange: setLevel } = useController({ control, name: 'agentLevel' }).field;
  const isDuplicate = useDuplicateContact(useWatch({ control, name: 'name' }), contactId);
  return (
    <Card>
      <SegmentedControl
        options={[
          { value: 'customer', label: t('contacts.kind.customer') },
          { value: 'agent', label: t('contacts.kind.agent') },
        ]}
        value={kind}
        onChange={setKind}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('contacts.editor.name')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        validate={(text) => getTextError(t, text, TEXT_LIMITS.name, true)}
        warning={isDuplicate ? t('contacts.editor.duplicateName') : undefined}
      />
      {kind === 'agent' && (
        <Field label={t('contacts.editor.level')} hint={t('contacts.editor.levelHint', { level })}>
          <SegmentedControl options={LEVEL_OPTIONS} value={level} onChange={setLevel} />
        </Field>
      )}
    </Card>
  );
}
