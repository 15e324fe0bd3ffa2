import { maxLength, required, TextInput, type TextInputProps } from 'react-admin';
import { useWatch } from 'react-hook-form';

interface CountedTextInputProps extends Omit<TextInputProps, 'validate' | 'helperText'> {
  limit: number;
  isOptional?: boolean;
  hint?: string;
}

/** Shows the length beside its limit. Longer text is an error, never cut off. */
export function CountedTextInput({
  limit,
  isOptional,
  hint,
  ...inputProps
}: CountedTextInputProps) {
  const value: string | null | undefined = useWatch({ name: inputProps.source });
  const length = value?.length ?? 0;
  const lengthValidator = maxLength(limit, `Use at most ${limit} characters`);
  const counter = `${length} / ${limit}`;

  return (
    <TextInput
      {...inputProps}
      validate={isOptional ? lengthValidator : [required(), lengthValidator]}
      helperText={hint ? `${hint} · ${counter}` : counter}
      color={length > limit ? 'error' : undefined}
    />
  );
}
