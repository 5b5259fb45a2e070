import { View } from 'react-native';

import { SectionHeader, Text } from '@/components';

const STEPS = [
  { title: 'Install the extension', description: 'Add Panokeep to Chrome, Edge or Brave.' },
  { title: 'Enter the code', description: 'Click the Panokeep icon in the browser’s toolbar.' },
  {
    title: 'Review and import',
    description: 'Open your host’s dashboard or your portfolio, and click the icon again.',
  },
];

export function PairingSteps() {
  return (
    <View className="gap-3">
      <SectionHeader title="On your computer" />
      {STEPS.map(({ title, description }, index) => (
        <View key={title} className="flex-row gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-full bg-primary-tint">
            <Text weight="semibold" color="primary">
              {index + 1}
            </Text>
          </View>
          <View className="flex-1">
            <Text preset="rowTitle">{title}</Text>
            <Text preset="secondary" color="text-muted">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
