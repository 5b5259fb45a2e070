const SKELETON_WIDTHS = ['55%', '70%', '48%', '62%', '75%', '52%', '66%'];

export function LoadingView() {
  return (
    <main className="scroller" aria-busy>
      <div className="text-stack">
        <h1>Looking for tours…</h1>
        <span className="secondary">Reading the links on this page</span>
      </div>
      {SKELETON_WIDTHS.map((width) => (
        <div key={width} className="skeleton-row">
          <span className="skeleton skeleton-circle" />
          <span className="text-stack">
            <span className="skeleton" style={{ width }} />
            <span className="skeleton skeleton-caption" />
          </span>
        </div>
      ))}
    </main>
  );
}
