import { toast, Toaster } from 'sonner-native';

import { colors, fonts, radii, shadows, typography } from '@/theme/tokens';

import type { Action } from './button';
import { Icon } from './icon';

const ACTION_TOAST_DURATION_MS = 8000;

export function Toasts() {
  return (
    <Toaster
      position="top-center"
      theme="dark"
      visibleToasts={2}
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
        },
        titleStyle: { ...typography.rowTitle, fontWeight: 'normal', color: colors.surface },
        descriptionStyle: { ...typography.secondary, color: colors.skeleton },
        actionButtonStyle: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 20 },
        actionButtonTextStyle: {
          fontFamily: fonts.semibold,
          fontWeight: 'normal',
          color: colors.accent,
        },
      }}
    />
  );
}

export function showToast(message: string): void {
  toast.success(message);
}

export function showErrorToast(message: string): void {
  toast.error(message);
}

function showToastWithAction(
  variant: 'success' | 'info',
  message: string,
  action: Action,
  description?: string,
): void {
  const toastId = toast[variant](message, {
    description,
    duration: ACTION_TOAST_DURATION_MS,
    action: {
      label: action.label,
      onClick: () => {
        toast.dismiss(toastId);
        action.onPress();
      },
    },
  });
}

export function showActionToast(message: string, action: Action, description?: string): void {
  showToastWithAction('info', message, action, description);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToastWithAction('success', message, { label: 'Undo', onPress: onUndo });
}
