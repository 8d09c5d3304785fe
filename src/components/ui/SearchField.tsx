import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_SEARCH_LENGTH } from '@/constants/limits';
import { colors, MAX_CONTROL_FONT_SCALE } from '@/constants/theme';

import { IconButton } from './IconButton';
import { INPUT_STYLE } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center gap-2 rounded-xl border-[1.5px] bg-white pl-3 ${isFocused ? 'border-brand' : 'border-divider'}`}
    >
      <Search size={18} color={colors.ink.muted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.ink.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11"
        style={INPUT_STYLE}
      />
      {value !== '' && (
        <IconButton variant="plain" icon={X} label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}
