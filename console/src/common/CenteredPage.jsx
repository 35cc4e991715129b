import { Brand } from './Brand.jsx';

export const CenteredPage = ({ title, children }) => (
  <main className="centered-page">
    <div className="centered-card stack">
      <Brand />
      <h1>{title}</h1>
      {children}
    </div>
  </main>
);
