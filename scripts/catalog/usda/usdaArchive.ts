import type { RemoteFile } from '../downloadFile';

export const USDA_ARCHIVE: RemoteFile = {
  fileName: 'sr28asc.zip',
  url: 'https://www.ars.usda.gov/ARSUserFiles/80400535/DATA/SR/sr28/dnload/sr28asc.zip',
  sha256: '8308fd1d224ef1e5331093748007180da01a7ac713cbac6a1f5bc2a03e1ee70a',
  timeoutMs: 90_000,
};
