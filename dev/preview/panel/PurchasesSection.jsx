export const PurchasesSection = () => null;
