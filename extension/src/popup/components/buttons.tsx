import type { ComponentProps } from 'react';
import type { IconType } from 'react-icons';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'danger' | 'text';
}

export function Button({ variant = 'primary', ...props }: ButtonProps) {
  return <button type="button" className={`button button-${variant}`} {...props} />;
}

interface IconButtonProps {
  icon: IconType;
  label: string;
  onClick: () => void;
}

export function IconButton({ icon: Icon, label, onClick }: IconButtonProps) {
  return (
    <button
      type="button"
      className="icon-button"
      aria-label={label}
      title={label}
      onClick={onClick}
    >
      <Icon aria-hidden size={20} />
    </button>
  );
}
