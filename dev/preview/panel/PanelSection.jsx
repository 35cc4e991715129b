export const PanelSection = ({ title, children }) => (
  <section className="panel-section" aria-label={title}>
    <h2>{title}</h2>
    {children}
  </section>
);
