import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Draws the outline that its fields share. */
export function FieldGroup({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-field border border-field-border bg-surface">
      {children}
    </View>
  );
}

export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row">
      {Children.map(children, (field) => field && <View className="flex-1">{field}</View>)}
    </View>
  );
}
