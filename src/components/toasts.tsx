import { AccessibilityInfo, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { colors, radii, shadows, typography } from '@/theme/tokens';

import { TextButton, type Action } from './button';
import { Icon } from './icon';

const ACTION_TOAST_DURATION_MS = 8000;
const ACTION_WIDTH = 64;

// Toasts start below the screen's header, so that its buttons stay within reach.
const HEADER_HEIGHT = 74;

// By default the action is on a line of its own below the text.
const TRAILING_ACTION_STYLES = {
  textContainer: { paddingRight: ACTION_WIDTH },
  buttons: { position: 'absolute', top: 0, right: 0, bottom: 0, marginTop: 0 },
} as const;

export function Toasts() {
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      position="top-center"
      offset={insets.top + HEADER_HEIGHT}
      theme="dark"
      visibleToasts={2}
      // Unstacked, sonner-native overlaps toasts of different heights at the top of the screen.
      enableStacking
      icons={{
        success: <Icon name="checkmark-circle" color="success-soft" />,
        error: <Icon name="alert-circle" color="danger-soft" />,
        info: <Icon name="notifications" color="accent" />,
      }}
      toastOptions={{
        style: {
          ...shadows.raised,
          backgroundColor: colors['chip-active'],
          borderRadius: radii.card,
          paddingVertical: 6,
        },
        titleStyle: { ...typography.rowTitle, fontWeight: 'normal', color: colors.surface },
        descriptionStyle: { ...typography.secondary, color: colors.skeleton },
        toastContentStyle: { alignItems: 'center', gap: 12 },
        textContainerStyle: { minHeight: 44, justifyContent: 'center', paddingVertical: 4 },
      }}
    />
  );
}

/** A toast is a live region, which only Android reads aloud. */
function announceOnIos(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
  announceOnIos(message);
  toast.success(message);
}

export function showErrorToast(message: string): void {
  announceOnIos(message);
  toast.error(message);
}

function showToastWithAction(
  variant: 'success' | 'info',
  message: string,
  action: Action,
  description?: string,
): void {
  announceOnIos(message);
  const toastId = toast[variant](message, {
    description,
    duration: ACTION_TOAST_DURATION_MS,
    styles: TRAILING_ACTION_STYLES,
    action: (
      <TextButton
        label={action.label}
        color="accent"
        onPress={() => {
          toast.dismiss(toastId);
          action.onPress();
        }}
      />
    ),
  });
}

export function showActionToast(message: string, action: Action, description?: string): void {
  showToastWithAction('info', message, action, description);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToastWithAction('success', message, { label: 'Undo', onPress: onUndo });
}
