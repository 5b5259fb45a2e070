import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';

import { ACCENT_SWATCHES } from '../accents';
import { type Gallery, useUpdateGallery } from '../queries';
import { GalleryTextSheet } from './gallery-text-sheet';

export function AccentPicker({ gallery, disabled }: { gallery: Gallery; disabled: boolean }) {
  const [isEditingHex, setIsEditingHex] = useState(false);
  const updateGallery = useUpdateGallery();
  const selectedHex = updateGallery.isPending
    ? updateGallery.variables.accentHex
    : gallery.accentHex;
  const isCustom = ACCENT_SWATCHES.every(({ hex }) => hex !== selectedHex);

  return (
    <View>
      <Text preset="rowTitle">Accent</Text>
      <View role="radiogroup" aria-label="Accent" className="-mx-3.5 flex-row justify-between px-3">
        {ACCENT_SWATCHES.map(({ name, hex }) => (
          <Swatch
            key={hex}
            label={name}
            hex={hex}
            isSelected={hex === selectedHex}
            disabled={disabled}
            onPress={() => updateGallery.mutate({ accentHex: hex })}
          />
        ))}
        <Swatch
          label="Your own colour"
          hex={isCustom ? selectedHex : undefined}
          isSelected={isCustom}
          disabled={disabled}
          onPress={() => setIsEditingHex(true)}
        />
      </View>
      <GalleryTextSheet
        gallery={gallery}
        name="accentHex"
        title="Your own colour"
        subtitle="Text on it turns black or white, whichever reads better."
        fieldProps={{ label: 'Hex colour', autoCapitalize: 'none', autoCorrect: false }}
        isOpen={isEditingHex}
        onClose={() => setIsEditingHex(false)}
      />
    </View>
  );
}

interface SwatchProps {
  label: string;
  /** Without a colour, the swatch shows a palette icon. */
  hex?: string;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

function Swatch({ label, hex, isSelected, disabled, onPress }: SwatchProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      className={clsx('h-11 w-11 shrink items-center justify-center', disabled && 'opacity-50')}
    >
      <View
        className={clsx(
          'rounded-full border-2 p-0.5',
          isSelected ? 'border-text' : 'border-transparent',
        )}
      >
        <View
          className="size-8 items-center justify-center rounded-full bg-surface-muted"
          style={hex ? { backgroundColor: hex } : undefined}
        >
          {!hex && <Icon name="color-palette-outline" />}
        </View>
      </View>
    </Touchable>
  );
}
