export const dataTransferKeys = {
  exports: ['exports'],
  getImport: (importId) => ['imports', importId],
};
