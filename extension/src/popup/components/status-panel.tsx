import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface StatusPanelProps {
  icon: IconType;
  tone?: 'primary' | 'neutral' | 'danger' | 'success';
  title: string;
  message: string;
  children?: ReactNode;
  actions?: ReactNode;
}

/** Fills the popup below the header with one state and its actions. */
export function StatusPanel({ icon: Icon, tone = 'primary', ...props }: StatusPanelProps) {
  return (
    <>
      <main className="status-panel">
        <div className={`status-icon tone-${tone}`}>
          <Icon aria-hidden size={34} />
        </div>
        <h1 aria-live="polite">{props.title}</h1>
        <p className="muted">{props.message}</p>
        {props.children}
      </main>
      {props.actions && <footer className="action-bar">{props.actions}</footer>}
    </>
  );
}

export function ProgressBar({ label }: { label: string }) {
  return <div className="progress-bar" role="progressbar" aria-label={label} />;
}
