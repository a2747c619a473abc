import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchInputProps extends Omit<TextInputProps, 'icon' | 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is also the default placeholder. */
export function SearchInput(props: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;

  return (
    <TextInput
      hideLabel
      role="searchbox"
      icon="magnify"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            tone="secondary"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
