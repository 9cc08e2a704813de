/** Pickers that return whatever a test gives them: `filePicker.pickDocuments.mockResolvedValue([file])`. */
export function createFakeFilePicker() {
  const pickNothing = async () => [];
  return {
    pickDocuments: jest.fn(pickNothing),
    pickPhotos: jest.fn(pickNothing),
    takePhoto: jest.fn(pickNothing),
  };
}

export function buildPickedFile(fields = {}) {
  return {
    uri: 'file:///picked/brief.pdf',
    name: 'brief.pdf',
    mime: 'application/pdf',
    size: 2048,
    ...fields,
  };
}

/** @returns {import('../../src/api/schema').components['schemas']['FileRead']} */
export function buildStoredFile(fields = {}) {
  const file = {
    name: 'brief.pdf',
    mime: 'application/pdf',
    size: 2048,
    isImage: false,
    width: null,
    height: null,
  };
  return { fileKey: crypto.randomUUID(), ...file, ...fields };
}

export function createFakeFileSystem() {
  return {
    createFormValue: async ({ name }) => `Content of ${name}`,
    findDownload: jest.fn(() => null),
    downloadFile: jest.fn(async ({ path, name }) => `file:///downloads${path}/${name}`),
    shareFile: jest.fn(async () => {}),
    clearDownloads: jest.fn(async () => {}),
  };
}
