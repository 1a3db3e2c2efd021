import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatListCode, parseListCode } from '../../lib/priceLists/listCode';
import { RecentLists } from './RecentLists';

export function PriceListLookupScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { clipboard } = useServices();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function openList(code: string): void {
    Keyboard.dismiss();
    navigation.navigate('PriceListViewer', { code });
  }

  function submitText(submittedText: string): void {
    const code = parseListCode(submittedText);
    setIsInvalid(code === null);
    if (code === null) return;
    setText(formatListCode(code));
    openList(code);
  }

  function changeText(newText: string): void {
    setText(newText);
    setIsInvalid(false);
  }

  return (
    <ScrollScreen
      title={t('priceLists.lookup.title')}
      subtitle={t('priceLists.lookup.subtitle')}
      overlapsHeader
    >
      <Card>
        <TextField
          label={t('priceLists.lookup.label')}
          placeholder={t('priceLists.lookup.placeholder')}
          hint={t('priceLists.lookup.hint')}
          error={isInvalid ? t('priceLists.lookup.invalid') : undefined}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => submitText(text)}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          returnKeyType="go"
          trailing={
            <IconButton
              icon="clipboard-outline"
              label={t('priceLists.lookup.paste')}
              onPress={async () => submitText(await clipboard.paste())}
            />
          }
        />
        <Button label={t('priceLists.lookup.open')} onPress={() => submitText(text)} />
      </Card>
      <RecentLists onOpen={openList} />
    </ScrollScreen>
  );
}
