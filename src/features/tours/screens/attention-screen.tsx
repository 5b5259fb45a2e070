import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';

import { useCanEditStudio } from '@/api/use-can-edit-studio';
import { Screen, SectionHeader, Text, useListProps } from '@/components';
import { ClientChargesCard } from '@/features/invoicing/components/client-charges-card';

import { AttentionEmptyState } from '../components/attention-empty-state';
import { AttentionHeader } from '../components/attention-header';
import { TourRow } from '../components/tour-row';
import type { ListItem } from '../list-items';
import { BulkEditSheet } from '../selection/bulk-edit-sheet';
import { SelectionActions } from '../selection/selection-actions';
import { SelectionHeader } from '../selection/selection-header';
import { useTourSelection } from '../selection/use-tour-selection';
import type { Tour } from '../types';
import { useAttentionList } from '../use-attention-list';

export function AttentionScreen() {
  const canEdit = useCanEditStudio();
  const { selectedIds, isSelecting, toggleTour, selectTours, endSelection } = useTourSelection();
  const list = useAttentionList(isSelecting);
  const listProps = useListProps(list.refetch);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [toursToEdit, setToursToEdit] = useState<Tour[]>([]);
  const [isEditOpen, setIsEditOpen] = useState(false);
  useScrollToTop(listRef);

  // An action never applies to a tour that the search or the chip hides.
  const shownTours = isSelecting
    ? list.items.flatMap((item) => (item.type === 'tour' ? item.tour : []))
    : [];
  const selectedTours = shownTours.filter((tour) => selectedIds?.has(tour.id));

  function editTours(tours: Tour[]) {
    setToursToEdit(tours);
    setIsEditOpen(true);
  }

  function renderItem({ item }: { item: ListItem }) {
    switch (item.type) {
      case 'tour':
        return (
          <TourRow
            tour={item.tour}
            isSelected={selectedIds?.has(item.tour.id)}
            onToggle={canEdit || isSelecting ? toggleTour : undefined}
          />
        );
      case 'heading':
        return (
          <SectionHeader
            title={item.title}
            subtitle={item.subtitle}
            action={item.total ? <Text preset="section">{item.total}</Text> : null}
            className="pt-6"
          />
        );
      case 'clientCharges':
        // The key stops a recycled cell from keeping another client's open sheet.
        return (
          <ClientChargesCard
            key={item.key}
            stage={item.stage}
            group={item.group}
            onEditTours={editTours}
          />
        );
    }
  }

  return (
    <Screen
      header={
        isSelecting && (
          <SelectionHeader
            filterLabel={list.filterLabel}
            shownTours={shownTours}
            selectedCount={selectedTours.length}
            onSelect={selectTours}
            onClose={endSelection}
          />
        )
      }
      footer={
        isSelecting && (
          <SelectionActions
            tours={selectedTours}
            isArchiveShown={list.filter === 'archived'}
            onEdit={() => editTours(selectedTours)}
            onDone={endSelection}
          />
        )
      }
    >
      <FlashList
        {...listProps}
        ref={listRef}
        data={list.items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        // A tour that becomes urgent must appear at the top, not above the scroll position.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <AttentionHeader
            list={list}
            isSelecting={isSelecting}
            onStartSelection={() => selectTours([])}
          />
        }
        ListEmptyComponent={<AttentionEmptyState list={list} />}
      />
      {/* The key keeps a dismissed draft for the same tours, and drops it for others. */}
      <BulkEditSheet
        key={toursToEdit.map((tour) => tour.id).join()}
        tours={toursToEdit}
        isOpen={isEditOpen}
        onClose={() => setIsEditOpen(false)}
        onDone={() => {
          setIsEditOpen(false);
          setToursToEdit([]);
          endSelection();
        }}
      />
    </Screen>
  );
}
