import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { useCanEditStudio } from '@/api/use-can-edit-studio';
import { MenuSheet, playHaptic, useListProps, usePullToRefresh } from '@/components';
import type { Tour } from '@/features/tours/types';

import { useReorderGallery } from '../queries';
import { useHideTours } from '../use-hide-tours';
import { NoShownTours } from './no-shown-tours';
import { DRAG_DELAY_MS, ShownTourRow } from './shown-tour-row';

// The pan starts just after the row's long press, so that scrolling and pull to refresh still work.
// It also cancels any press in the list, so a shorter delay would drop slow taps.
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

interface ShownTourListProps {
  shownTours: Tour[];
  hasTours: boolean;
  header: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function ShownTourList({ shownTours, hasTours, header, onRefresh }: ShownTourListProps) {
  const listProps = useListProps();
  const refreshProps = usePullToRefresh(onRefresh);
  const canEdit = useCanEditStudio();
  const reorderGallery = useReorderGallery();
  const hideTours = useHideTours();
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);
  const [isDragging, setIsDragging] = useState(false);
  const [menuTour, setMenuTour] = useState<Tour>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const openMenu = useCallback((tour: Tour) => {
    setMenuTour(tour);
    setIsMenuOpen(true);
  }, []);

  const handleDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }, []);

  const handleDragEnd = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  }, []);

  function moveTour(fromIndex: number, toIndex: number) {
    playHaptic();
    reorderGallery.mutate(reorderItems(shownTours, fromIndex, toIndex).map((tour) => tour.id));
  }

  const menuIndex = shownTours.findIndex((tour) => tour.id === menuTour?.id);
  const lastIndex = shownTours.length - 1;
  const moves = [
    { icon: 'arrow-up-circle-outline', label: 'Move to top', toIndex: 0 },
    { icon: 'arrow-up', label: 'Move up', toIndex: Math.max(menuIndex - 1, 0) },
    { icon: 'arrow-down', label: 'Move down', toIndex: Math.min(menuIndex + 1, lastIndex) },
    { icon: 'arrow-down-circle-outline', label: 'Move to bottom', toIndex: lastIndex },
  ] as const;

  return (
    <>
      <ReorderableList
        {...listProps}
        data={shownTours}
        keyExtractor={(tour) => tour.id}
        renderItem={({ item }) => (
          <ShownTourRow tour={item} canEdit={canEdit} onMove={openMenu} onHide={hideTours} />
        )}
        panGesture={panGesture}
        dragEnabled={canEdit}
        autoscrollThresholdOffset={{ end: listProps.contentContainerStyle.paddingBottom }}
        // On Android, dragging a row down would also pull the refresh control.
        refreshControl={refreshProps && <RefreshControl {...refreshProps} enabled={!isDragging} />}
        onDragStart={handleDragStart}
        onDragEnd={handleDragEnd}
        onReorder={({ from, to }) => moveTour(from, to)}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoShownTours hasTours={hasTours} />}
      />
      <MenuSheet
        title={menuTour?.title ?? ''}
        subtitle={`Number ${menuIndex + 1} of ${shownTours.length}. You can also hold a tour and drag it.`}
        items={moves.map(({ toIndex, ...item }) => ({
          ...item,
          disabled: menuIndex < 0 || toIndex === menuIndex,
          onPress: () => moveTour(menuIndex, toIndex),
        }))}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
