export { Avatar } from './avatar';
export { Button, TextButton, type Action } from './button';
export { Card } from './card';
export { Checkbox } from './checkbox';
export { ChipRow } from './chip';
export { copyText } from './copy-text';
export { FactList, type Fact } from './fact-list';
export { FadeIn } from './fade-in';
export type { FieldProps } from './fields/field-cell';
export { FieldGroup, FieldRow } from './fields/field-group';
export { FieldMessage } from './fields/field-message';
export {
  FormDateField,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  type FormFieldProps,
} from './fields/form-fields';
export { PressableField } from './fields/pressable-field';
export { SelectField } from './fields/select-field';
export { TextField, type TextFieldProps } from './fields/text-field';
export { playHaptic } from './haptics';
export { Icon, IconCircle, type IconName } from './icon';
export { IconButton } from './icon-button';
export { Illustration } from './illustration';
export { ActionBar } from './layout/action-bar';
export { ScreenHeader, SectionHeader, TabHeader } from './layout/headers';
export { Screen, ScrollScreen } from './layout/screen';
export { useListProps, usePullToRefresh } from './layout/scrolling';
export { useIsNarrow } from './layout/use-is-narrow';
export { Logo } from './logo';
export { openLink } from './open-link';
export type { Option } from './option';
export { Pill } from './pill';
export { ProgressBar } from './progress-bar';
export { DetailRow } from './rows/detail-row';
export { OptionRow } from './rows/option-row';
export { SettingsRow } from './rows/settings-row';
export { SwitchRow } from './rows/switch-row';
export { SearchBar } from './search-bar';
export { SegmentedControl } from './segmented-control';
export { ConfirmSheet } from './sheets/confirm-sheet';
export { DiscardSheet, useDiscardGuard } from './sheets/discard-guard';
export { MenuSheet, type MenuItem } from './sheets/menu-sheet';
export { Sheet } from './sheets/sheet';
export { EmptyState, ErrorState, LockedState, NoResults } from './states/empty-state';
export { ClientListArt, TourListArt } from './states/list-art';
export { LockedNotice, Notice } from './states/notice';
export { OfflineBanner } from './states/offline-banner';
export { Skeleton, SkeletonList } from './states/skeleton';
export { Text } from './text';
export { Thumbnail } from './thumbnail';
export { showActionToast, showErrorToast, showToast, showUndoToast, Toasts } from './toasts';
export { Touchable } from './touchable';
