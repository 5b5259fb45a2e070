import { View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

interface SearchBarProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchBar({ value, onChangeText, placeholder }: SearchBarProps) {
  return (
    <View className="flex-row items-center gap-2 rounded-full bg-surface-muted pl-4">
      <Icon name="search-outline" color="text-muted" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 flex-1"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search text"
          variant="plain"
          color="text-muted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
