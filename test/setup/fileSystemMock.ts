// An in-memory replacement for the parts of expo-file-system that the adapters use.

/** File contents by URI. */
export const mockFiles = new Map<string, Buffer>();

function joinUri(parts) {
  return parts.map((part) => (part.uri ?? part).replace(/\/$/, "")).join("/");
}

export class Directory {
  static pickDirectoryAsync = jest.fn();
  uri: string;

  constructor(...parts) {
    this.uri = `${joinUri(parts)}/`;
  }

  create() {}

  list() {
    return [...mockFiles.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .map((uri) => new File(uri));
  }
}

export class File {
  uri: string;

  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get name() {
    return this.uri.split("/").at(-1);
  }

  get exists() {
    return mockFiles.has(this.uri);
  }

  get size() {
    return mockFiles.get(this.uri).length;
  }

  create() {
    mockFiles.set(this.uri, Buffer.alloc(0));
  }

  write(content, { encoding }) {
    mockFiles.set(this.uri, Buffer.from(content, encoding));
  }

  open() {
    let offset = 0;
    return {
      writeBytes: (bytes) =>
        mockFiles.set(this.uri, Buffer.concat([mockFiles.get(this.uri), bytes])),
      readBytes: (length) => {
        offset += length;
        return mockFiles.get(this.uri).subarray(offset - length, offset);
      },
      close() {},
    };
  }

  /** Completes asynchronously and refuses to overwrite, as the native method does. */
  async copy(destination) {
    await new Promise(setImmediate);
    const target =
      destination instanceof Directory ? new File(destination, this.name) : destination;
    if (target.exists) throw new Error(`Destination exists: uri=${target.uri}`);
    mockFiles.set(target.uri, mockFiles.get(this.uri));
  }

  delete() {
    if (!mockFiles.delete(this.uri)) throw new Error(`No such file: uri=${this.uri}`);
  }
}

export const Paths = {
  document: new Directory("file:///documents"),
  cache: new Directory("file:///cache"),
};

export function copyAsync({ from, to }) {
  return new File(from).copy(new File(to));
}
