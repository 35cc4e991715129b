export const purchaseJobs = [];
