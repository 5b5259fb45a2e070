import { useId, type ComponentProps } from 'react';

interface FieldProps extends ComponentProps<'input'> {
  label: string;
  error: string | null;
}

export function Field({ label, error, ...inputProps }: FieldProps) {
  const errorId = useId();
  return (
    <div>
      <label className="field">
        <span className="caption">{label}</span>
        <input
          autoComplete="off"
          spellCheck={false}
          aria-invalid={error !== null}
          aria-describedby={error ? errorId : undefined}
          {...inputProps}
        />
      </label>
      {error && (
        <p id={errorId} className="field-error" role="alert">
          {error}
        </p>
      )}
    </div>
  );
}
