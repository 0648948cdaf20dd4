import type { PackFileStore } from '@/adapters';

export class FakePackFileStore implements PackFileStore {
  readonly files = new Map<string, Uint8Array>();
  rootUri = 'file:///documents/packs';
  availableBytes: number | null = 10e9;

  writeFile = async (path: string, bytes: Uint8Array) => void this.files.set(path, bytes);
  copyFile = async (sourcePath: string, destinationPath: string) =>
    void this.files.set(destinationPath, this.readBytes(sourcePath));
  readText = async (path: string) => Buffer.from(this.readBytes(path)).toString('utf8');
  hasFile = async (path: string) => this.files.has(path);
  listDirectories = async () => [
    ...new Set([...this.files.keys()].map((path) => path.split('/')[0])),
  ];
  getAvailableBytes = async () => this.availableBytes;
  resolveUri = (path: string): string | Promise<string> => `${this.rootUri}/${path}`;

  deleteDirectory = async (directoryPath: string) => {
    for (const path of this.files.keys()) {
      if (path.startsWith(`${directoryPath}/`)) this.files.delete(path);
    }
  };

  private readBytes(path: string) {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`file ${path} does not exist`);
    return bytes;
  }
}
