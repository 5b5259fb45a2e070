import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { invalidateTours } from '@/features/tours/tour-cache';
import type { Push } from '@/services/push-gateway';
import { useServices } from '@/services/services';

import { usePushRegistration } from './push-registration';
import { invalidateAlerts } from './queries';
import { useOpenAlertedTour } from './use-open-alerted-tour';

/** Registers this device, refreshes the lists when a push arrives, and opens a tapped push. */
export function usePushNotifications(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const openTour = useOpenAlertedTour();
  // A tap that started the app is reported before the navigator is ready. State defers it a render.
  const [tappedPush, setTappedPush] = useState<Push | null>(null);

  const refreshLists = useEffectEvent(() => {
    void invalidateAlerts(queryClient);
    invalidateTours(queryClient);
  });
  const openPush = useEffectEvent(({ tourId }: Push) => {
    refreshLists();
    if (tourId) openTour(tourId);
    else navigation.navigate('Alerts');
  });

  usePushRegistration();
  useEffect(() => pushGateway.onReceive(() => refreshLists()), [pushGateway]);
  useEffect(() => pushGateway.onOpen(setTappedPush), [pushGateway]);
  useEffect(() => {
    if (tappedPush) openPush(tappedPush);
  }, [tappedPush]);
}
