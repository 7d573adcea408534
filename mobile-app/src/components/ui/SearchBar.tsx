import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { colors } from '@/constants/theme';

import { IconButton } from './Button';
import { Field } from './Field';
import { Icon } from './Icon';

type SearchBarProps = { label: string; value: string; onChange: (value: string) => void; className?: string };

export function SearchBar({ label, value, onChange, className }: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hideLabel focused={focused} className={className}>
      <View className="pl-3">
        <Icon as={Search} color="hint" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.hint}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        className="min-h-touch min-w-0 flex-1 px-2 font-regular text-base text-ink web:outline-none"
      />
      {value !== '' && <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChange('')} />}
    </Field>
  );
}
