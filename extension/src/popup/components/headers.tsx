import type { ReactNode } from 'react';
import { IoArrowBack } from 'react-icons/io5';
import { IconButton } from './buttons';

export function BrandHeader({ status, children }: { status: string; children?: ReactNode }) {
  return (
    <header className="header">
      <img src="/logo.svg" alt="" width={34} height={34} />
      <div className="text-stack">
        <strong>Panokeep</strong>
        <span className="caption truncate">{status}</span>
      </div>
      {children}
    </header>
  );
}

export function BackHeader({ title, onBack }: { title: string; onBack: () => void }) {
  return (
    <header className="header header-back">
      <IconButton icon={IoArrowBack} label="Back" onClick={onBack} />
      <h1>{title}</h1>
    </header>
  );
}
