import { View } from 'react-native';

import { Button, Card, IconCircle, Text, type IconName } from '@/components';
import { formatCount } from '@/lib/pluralize';

import type { ExportKind } from '../queries';

const DESCRIPTIONS: Record<ExportKind, { icon: IconName; title: string; contents: string }> = {
  tours: {
    icon: 'cube-outline',
    title: 'Tours',
    contents:
      'Links, clients, terms, prices and notes, with archived tours. It imports back unchanged.',
  },
  clients: {
    icon: 'people-outline',
    title: 'Clients',
    contents: 'Names, companies, contact details and notes.',
  },
  renewals: {
    icon: 'refresh-outline',
    title: 'Renewals',
    contents: 'Every renewal with its dates, price and invoice status.',
  },
};

interface ExportCardProps {
  kind: ExportKind;
  rowCount: number;
  isSharing: boolean;
  disabled: boolean;
  onShare: () => void;
}

export function ExportCard({ kind, rowCount, isSharing, disabled, onShare }: ExportCardProps) {
  const { icon, title, contents } = DESCRIPTIONS[kind];
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle name={icon} tone="primary" size={44} />
        <View className="flex-1">
          <Text preset="value" weight="semibold">
            {title}
          </Text>
          <Text preset="secondary" color="text-muted">
            {rowCount > 0 ? formatCount(rowCount, 'row') : 'None yet'}
          </Text>
        </View>
        <Button
          label="Share"
          aria-label={`Share ${kind}`}
          icon="share-outline"
          variant="secondary"
          size="compact"
          isLoading={isSharing}
          disabled={disabled || rowCount === 0}
          onPress={onShare}
        />
      </View>
      <Text preset="secondary" color="text-muted">
        {contents}
      </Text>
    </Card>
  );
}
