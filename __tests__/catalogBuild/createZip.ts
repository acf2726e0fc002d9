import AdmZip from 'adm-zip';

const STORED_METHOD = 0;

/** Creates an uncompressed archive from file contents by name. */
export function createZip(files: Record<string, string>, encoding: BufferEncoding = 'utf8') {
  const archive = new AdmZip();
  for (const [name, content] of Object.entries(files)) {
    archive.addFile(name, Buffer.from(content, encoding)).header.method = STORED_METHOD;
  }
  return archive.toBuffer();
}
