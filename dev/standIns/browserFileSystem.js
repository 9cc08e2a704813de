import axios from 'axios';

import { createDownloadError } from '../../src/api/transfers';

const urisByPath = new Map();

/** Keeps downloads in memory, and "shares" a file by saving it. */
export const browserFileSystem = {
  createFormValue: async ({ uri, name, mime }) =>
    new File([await (await fetch(uri)).blob()], name, { type: mime }),

  findDownload: ({ path }) => urisByPath.get(path) ?? null,

  async downloadFile({ url, headers, path, signal, onProgress }) {
    const onDownloadProgress = ({ progress = 0 }) => onProgress(progress);
    const response = await axios
      .get(url, { headers, signal, responseType: 'blob', onDownloadProgress })
      .catch((error) => Promise.reject(createDownloadError(error.response?.status, error.message)));
    urisByPath.set(path, URL.createObjectURL(response.data));
    return urisByPath.get(path);
  },

  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },

  async clearDownloads() {
    urisByPath.forEach((uri) => URL.revokeObjectURL(uri));
    urisByPath.clear();
  },
};
