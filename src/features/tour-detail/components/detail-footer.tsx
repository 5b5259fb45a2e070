import { Button, useIsNarrow, type Action } from '@/components';

interface DetailFooterProps {
  mainAction: Action & { isLoading: boolean };
  onOpenTour: () => void;
}

export function DetailFooter({ mainAction, onOpenTour }: DetailFooterProps) {
  const hasIcons = !useIsNarrow();
  return (
    <>
      <Button
        label="Open tour"
        icon={hasIcons ? 'open-outline' : undefined}
        variant="secondary"
        className="shrink grow"
        onPress={onOpenTour}
      />
      <Button
        {...mainAction}
        icon={hasIcons ? mainAction.icon : undefined}
        className="shrink grow-[3]"
      />
    </>
  );
}
