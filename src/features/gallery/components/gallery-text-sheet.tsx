import { useState, type ReactNode } from 'react';

import { getErrorMessage } from '@/api/errors';
import {
  Button,
  FieldGroup,
  playHaptic,
  Sheet,
  TextField,
  type TextFieldProps,
} from '@/components';

import { type Gallery, useUpdateGallery } from '../queries';

interface GalleryTextSheetProps {
  gallery: Gallery;
  name: 'galleryHeadline' | 'accentHex';
  title: string;
  subtitle: string;
  fieldProps: TextFieldProps;
  renderPreview?: (text: string) => ReactNode;
  isOpen: boolean;
  onClose: () => void;
}

/** Edits one text setting. A dismissed draft is still there when the sheet opens again. */
export function GalleryTextSheet(props: GalleryTextSheetProps) {
  const { gallery, name, fieldProps, renderPreview, ...sheetProps } = props;
  const [draft, setDraft] = useState<string | null>(null);
  const updateGallery = useUpdateGallery({ isErrorHandled: true });
  const text = draft ?? gallery[name];

  function saveText() {
    const handleSuccess = () => {
      playHaptic();
      setDraft(null);
      sheetProps.onClose();
    };
    updateGallery.mutate({ [name]: text }, { onSuccess: handleSuccess });
  }

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label="Save" isLoading={updateGallery.isPending} onPress={saveText} />}
    >
      <FieldGroup>
        <TextField
          {...fieldProps}
          autoFocus
          returnKeyType="done"
          value={text}
          error={updateGallery.error ? getErrorMessage(updateGallery.error) : undefined}
          onChangeText={(newText) => {
            updateGallery.reset();
            setDraft(newText);
          }}
          onSubmitEditing={saveText}
        />
      </FieldGroup>
      {renderPreview?.(text)}
    </Sheet>
  );
}
