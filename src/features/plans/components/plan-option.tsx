import { clsx } from 'clsx';
import { View } from 'react-native';

import { Checkbox, Icon, IconCircle, Text, Touchable, type IconName } from '@/components';
import type { PlanId } from '@/services/billing';
import { shadows } from '@/theme/tokens';

import { listBenefits, PLAN_NAMES, type PlanLimits } from '../plan-labels';

const PLAN_ICONS: Record<PlanId, IconName> = {
  free: 'leaf-outline',
  pro: 'diamond-outline',
  studio: 'people-outline',
};

interface PlanOptionProps {
  limits: PlanLimits;
  price: string;
  isCurrent: boolean;
  isSelected: boolean;
  /** Omitted for a member, who can only compare. */
  onSelect?: () => void;
}

export function PlanOption({ limits, price, isCurrent, isSelected, onSelect }: PlanOptionProps) {
  const name = PLAN_NAMES[limits.plan];
  const benefits = listBenefits(limits);
  return (
    <Touchable
      role="radio"
      aria-label={isCurrent ? `${name}, current plan` : name}
      aria-checked={isSelected}
      accessibilityHint={[price, ...benefits].join('. ')}
      disabled={!onSelect}
      onPress={onSelect}
      style={shadows.card}
      className={clsx(
        'gap-2.5 rounded-card border p-4',
        isSelected ? 'border-primary bg-primary-wash' : 'border-divider bg-surface',
      )}
    >
      {isCurrent && (
        <View className="absolute -top-3 left-4 rounded-full bg-chip-active px-2.5 py-[3px]">
          <Text preset="caption" weight="medium" color="surface" maxFontSizeMultiplier={1.3}>
            Current plan
          </Text>
        </View>
      )}
      <View className="flex-row items-center gap-3">
        <IconCircle
          name={PLAN_ICONS[limits.plan]}
          tone={isSelected ? 'primary' : 'neutral'}
          size={38}
        />
        <View className="flex-1">
          <Text preset="section">{name}</Text>
          <Text preset="secondary" color="text-muted">
            {price}
          </Text>
        </View>
        {onSelect && <Checkbox isChecked={isSelected} />}
      </View>
      <View className="gap-1.5">
        {benefits.map((benefit) => (
          <View key={benefit} className="flex-row gap-2">
            <Icon name="checkmark" size={18} color="primary-fill" />
            <Text className="flex-1">{benefit}</Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}
