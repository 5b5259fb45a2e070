import type { ReactNode } from 'react';
import { IoCheckmark } from 'react-icons/io5';

interface CheckRowProps {
  title: string;
  description: string;
  tooltip?: string;
  isChecked: boolean;
  disabled?: boolean;
  trailing?: ReactNode;
  onToggle: () => void;
}

export function CheckRow(props: CheckRowProps) {
  return (
    <label className="check-row" title={props.tooltip}>
      <span className="checkbox">
        <input
          type="checkbox"
          checked={props.isChecked}
          disabled={props.disabled}
          onChange={props.onToggle}
        />
        <IoCheckmark aria-hidden size={14} />
      </span>
      <span className="text-stack">
        <span className="row-title truncate" dir="auto">
          {props.title}
        </span>
        <span className="caption truncate">{props.description}</span>
      </span>
      {props.trailing}
    </label>
  );
}
