import logoUrl from './logo.svg';

export const Brand = () => (
  <p className="brand">
    <img src={logoUrl} alt="" width="32" height="32" />
    Amikina
  </p>
);
