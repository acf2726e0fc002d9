import type { RemoteFile } from '../downloadFile';

export const SR28_ARCHIVE: RemoteFile = {
  description: "USDA SR28's full edition",
  fileName: 'sr28asc.zip',
  url: 'https://www.ars.usda.gov/ARSUserFiles/80400535/DATA/SR/sr28/dnload/sr28asc.zip',
  sha256: '8308fd1d224ef1e5331093748007180da01a7ac713cbac6a1f5bc2a03e1ee70a',
  timeoutMs: 90_000,
};

export const IODINE_ARCHIVE: RemoteFile = {
  description: "USDA's iodine values",
  fileName: 'IODINE_RELEASE_4.zip',
  url: 'https://www.ars.usda.gov/ARSUserFiles/80400535/Data/Iodine/IODINE_RELEASE_4.zip',
  sha256: 'bf8eab1cc7b152f4be035ff9fb53a1741a272182f8fa867eab06067f2177c2eb',
  timeoutMs: 30_000,
};
