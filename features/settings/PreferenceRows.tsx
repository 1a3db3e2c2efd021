import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '../../components/ListRow';
import { showMenu } from '../../components/overlays/menuStore';
import { showToast } from '../../components/overlays/toastStore';
import { savePreferences, usePreferences, type Preferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';

interface PreferenceRowProps<Name extends keyof Preferences> extends Pick<
  ListRowProps,
  'icon' | 'tone'
> {
  name: Name;
  values: Preferences[Name][];
}

function PreferenceRow<Name extends keyof Preferences>({
  name,
  values,
  ...rowProps
}: PreferenceRowProps<Name>): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const currentValue = usePreferences((state) => state[name]);
  const title = t(`settings.${name as keyof Preferences}`);
  const describeValue = (value: Preferences[keyof Preferences]): string =>
    t(`settings.values.${value}`);

  function showOptions(): void {
    showMenu({
      title,
      items: values.map((value) => ({
        label: describeValue(value),
        isChecked: value === currentValue,
        onPress: () =>
          savePreferences(preferences, { [name]: value }).catch(() =>
            showToast({ tone: 'danger', message: t('common.saveFailed') }),
          ),
      })),
    });
  }

  return (
    <ListRow
      {...rowProps}
      title={title}
      value={describeValue(currentValue)}
      onPress={showOptions}
    />
  );
}

export function PreferenceRows(): ReactElement {
  return (
    <>
      <PreferenceRow
        name="language"
        icon="language-outline"
        tone="info"
        values={['system', 'en', 'zh-Hans']}
      />
      <PreferenceRow
        name="appearance"
        icon="contrast-outline"
        tone="highlight"
        values={['system', 'light', 'dark']}
      />
    </>
  );
}
