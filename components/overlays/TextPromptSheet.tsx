import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncPress } from '../../hooks/useAsyncPress';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { Sheet } from './Sheet';
import { useSheetDiscardGuard } from './useSheetDiscardGuard';

interface TextPromptFormProps {
  label: string;
  initialText?: string;
  placeholder?: string;
  /** Returns the error message for trimmed text, or undefined when it is valid. */
  validate: (text: string) => string | undefined;
  /** Receives the trimmed text. The caller closes the sheet once the text is saved. */
  onSubmit: (text: string) => Promise<unknown>;
}

function TextPromptForm({
  label,
  initialText = '',
  placeholder,
  validate,
  onSubmit,
}: TextPromptFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  useSheetDiscardGuard(text !== initialText);
  const error = validate(text.trim());
  const { handlePress: submit } = useAsyncPress(() => {
    setIsSubmitted(true);
    return error ? undefined : onSubmit(text.trim());
  });
  return (
    <>
      <TextField
        autoFocus
        label={label}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        returnKeyType="done"
        error={isSubmitted ? error : undefined}
      />
      <Button label={t('common.save')} onPress={submit} />
    </>
  );
}

/** Asks for one line of text, such as a name. */
export function TextPromptSheet({
  title,
  onClose,
  ...formProps
}: TextPromptFormProps & { title: string; onClose: () => void }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <TextPromptForm {...formProps} />
    </Sheet>
  );
}
