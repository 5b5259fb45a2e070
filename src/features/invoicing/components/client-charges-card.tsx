import { useState } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import { Button, Card, IconButton, MenuSheet, Text, TextButton, useIsNarrow } from '@/components';
import type { Tour } from '@/features/tours/types';
import { formatShortMoney } from '@/lib/money';
import { formatCount } from '@/lib/pluralize';

import { ACTION_LABELS } from '../action-labels';
import { getChargeActions } from '../charge-actions';
import { type Charge, type ChargeStage, type ClientGroup, getToursToRenew } from '../charges';
import { useChargeActions } from '../use-charge-actions';
import { ChargeRow } from './charge-row';
import { MarkInvoicedSheet } from './mark-invoiced-sheet';
import { MarkPaidSheet } from './mark-paid-sheet';
import { RenewToursSheet } from './renew-tours-sheet';

const BUTTON_COUNT = 2;
const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 25;

interface ClientChargesCardProps {
  stage: ChargeStage;
  group: ClientGroup;
  /** Opens bulk edit for tours that lack a client or a term length. */
  onEditTours: (tours: Tour[]) => void;
}

export function ClientChargesCard({ stage, group, onEditTours }: ClientChargesCardProps) {
  const isOffline = useIsOffline();
  const isNarrow = useIsNarrow();
  const { runAction, pendingAction, sheetGroup, openSheet, setOpenSheet } = useChargeActions(
    group,
    onEditTours,
  );
  const name = group.clientName ?? 'No client';
  const actions = getChargeActions(stage, group);
  const menuActions = actions.slice(BUTTON_COUNT);
  const isDisabled = isOffline || pendingAction !== null;
  const closeSheet = () => setOpenSheet(null);

  return (
    <Card testID={`${stage} ${name}`} className="mt-3 gap-2">
      <View className="flex-row items-center gap-2">
        <GroupHeading name={name} group={group} />
        {menuActions.length > 0 && (
          <View className="-mr-3">
            <IconButton
              icon="ellipsis-vertical"
              label={`More actions for ${name}`}
              variant="plain"
              color="text-muted"
              disabled={isDisabled}
              onPress={() => setOpenSheet('menu')}
            />
          </View>
        )}
      </View>
      <ChargeRows charges={group.charges} />
      <View className="mt-1 flex-row flex-wrap gap-2">
        {actions.slice(0, BUTTON_COUNT).map((action, index) => (
          <Button
            key={action}
            label={ACTION_LABELS[action].label}
            aria-label={`${ACTION_LABELS[action].label}: ${name}`}
            icon={action === 'emailClient' && !isNarrow ? ACTION_LABELS[action].icon : undefined}
            variant={index === 0 ? 'primary' : 'secondary'}
            size="compact"
            isLoading={pendingAction === action}
            disabled={isDisabled}
            onPress={() => runAction(action)}
            className="grow"
          />
        ))}
      </View>

      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={name}
        subtitle={formatCount(group.charges.length, 'renewal')}
        items={menuActions.map((action) => ({
          ...ACTION_LABELS[action],
          onPress: () => runAction(action),
        }))}
      />
      <MarkInvoicedSheet
        group={sheetGroup}
        isOpen={openSheet === 'markInvoiced'}
        onClose={closeSheet}
      />
      <MarkPaidSheet
        charges={sheetGroup.charges}
        isOpen={openSheet === 'markPaid'}
        onClose={closeSheet}
      />
      <RenewToursSheet
        tours={getToursToRenew(sheetGroup.charges)}
        isOpen={openSheet === 'renew'}
        onClose={closeSheet}
        onEditTours={(tours) => {
          closeSheet();
          onEditTours(tours);
        }}
      />
    </Card>
  );
}

function GroupHeading({ name, group }: { name: string; group: ClientGroup }) {
  const tourCount = new Set(group.charges.map((charge) => charge.tour.id)).size;
  const unpricedCount = group.charges.filter((charge) => charge.price === null).length;

  return (
    <>
      <View className="flex-1">
        <Text role="heading" preset="value" weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text preset="secondary" color="text-muted">
          {formatCount(tourCount, 'tour')}
          {unpricedCount > 0 && ` • ${unpricedCount} without a price`}
          {group.isReadOnly && ' • Read-only'}
        </Text>
      </View>
      <View className="items-end">
        {group.totals.map((total) => (
          <Text key={total.currency} preset="title">
            {formatShortMoney(total)}
          </Text>
        ))}
      </View>
    </>
  );
}

/** A card is one item of the virtualised list, so it renders its rows in increments. */
function ChargeRows({ charges }: { charges: Charge[] }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = charges.length - rowCount;

  return (
    <View className="gap-1.5">
      {charges.slice(0, rowCount).map((charge) => (
        <ChargeRow key={charge.id} charge={charge} />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={`Show ${Math.min(hiddenCount, ROW_COUNT_INCREMENT)} more`}
          icon="chevron-down"
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </View>
  );
}
