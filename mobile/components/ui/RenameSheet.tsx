import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface NameFieldProps {
  label: string;
  hint?: string;
  name: string;
  /** The server's rule for the name. */
  schema: z.ZodString;
  onSave: (name: string) => void;
}

interface RenameSheetProps extends NameFieldProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/** Edits one name. Dismissing it with a valid new name asks whether to save that name. */
export function RenameSheet({
  isOpen,
  title,
  onClose,
  onSave,
  ...fieldProps
}: RenameSheetProps): ReactElement {
  const [unsavedName, setUnsavedName] = useState('');
  const [hasUnsavedName, setHasUnsavedName] = useState(false);

  function handleChange(name: string): void {
    setUnsavedName(name);
    setHasUnsavedName(name !== fieldProps.name && fieldProps.schema.safeParse(name).success);
  }

  function saveName(name: string): void {
    if (name !== fieldProps.name) onSave(name);
    setHasUnsavedName(false);
    onClose();
  }

  return (
    <>
      <Sheet isOpen={isOpen} title={title} onClose={onClose}>
        <NameForm {...fieldProps} onChange={handleChange} onSave={saveName} />
      </Sheet>
      <ConfirmSheet
        isOpen={hasUnsavedName && !isOpen}
        title="Keep the new name?"
        message={`“${unsavedName}” isn’t saved yet.`}
        confirmLabel="Keep it"
        cancelLabel="Discard"
        isDestructive={false}
        onConfirm={() => saveName(unsavedName)}
        onClose={() => setHasUnsavedName(false)}
      />
    </>
  );
}

function NameForm({
  label,
  hint,
  name,
  schema,
  onChange,
  onSave,
}: NameFieldProps & { onChange: (name: string) => void }): ReactElement {
  const [text, setText] = useState(name);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isValid = schema.safeParse(text.trim()).success;
  const errorMessage = `Enter a name of up to ${schema.maxLength} characters.`;

  function handleChangeText(newText: string): void {
    setText(newText);
    onChange(newText.trim());
  }

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (isValid) onSave(text.trim());
  }

  return (
    <>
      <TextField
        label={label}
        hint={hint}
        value={text}
        errorMessage={isSubmitted && !isValid ? errorMessage : undefined}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <Button label="Save name" onPress={handleSubmit} />
    </>
  );
}
