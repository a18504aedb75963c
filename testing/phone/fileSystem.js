// The part of expo-file-system that the app uses, over the test's own folder.
import fs from "node:fs";
import path from "node:path";
import { disk } from "./sqlite";

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }
  get name() {
    return path.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class File extends Entry {
  get extension() {
    return path.extname(this.uri);
  }
  async move(destination) {
    fs.renameSync(this.uri, destination.uri);
  }
}

export class Directory extends Entry {
  create() {
    fs.mkdirSync(this.uri, { recursive: true });
  }
  list() {
    return fs.readdirSync(this.uri).map((name) => new File(this, name));
  }
}

export const Paths = {
  get document() {
    return new Directory(disk.folder, "documents");
  },
  get cache() {
    return new Directory(disk.folder, "cache");
  },
};
