import { useState, type ReactElement } from 'react';
import { zProfileRaceUpdate } from '../../../api/zod.gen';
import { Button, Sheet, TextField } from '../../ui';

interface BibFormProps {
  bib: string | null;
  onSave: (bib: string | null) => void;
}

interface BibSheetProps extends BibFormProps {
  isOpen: boolean;
  onClose: () => void;
}

export function BibSheet({ isOpen, onClose, bib, onSave }: BibSheetProps): ReactElement {
  return (
    <Sheet title="Your bib" isOpen={isOpen} onClose={onClose}>
      <BibForm bib={bib} onSave={onSave} />
    </Sheet>
  );
}

function BibForm({ bib, onSave }: BibFormProps): ReactElement {
  const [text, setText] = useState(bib ?? '');
  const typedBib = text.replace(/[#\s]/g, '').toUpperCase();
  const isValid = zProfileRaceUpdate.shape.bib.safeParse(typedBib).success;

  function handleSubmit(): void {
    if (isValid) onSave(typedBib || null);
  }

  return (
    <>
      <TextField
        label="Bib number"
        value={text}
        hint="It helps your supporters spot you."
        errorMessage={isValid ? undefined : 'That is too long for a bib number.'}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button label="Save bib" isDisabled={!isValid} onPress={handleSubmit} />
    </>
  );
}
