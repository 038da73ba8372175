/** A chooser that offers one file, and a folder that keeps the last one saved. */
export class FakeFiles {
  offered = null;
  saved = null;
  reads = 0;

  offer(text, bytes = Buffer.byteLength(text)) {
    this.offered = {
      bytes,
      readText: async (maxBytes) => {
        this.reads += 1;
        return Buffer.byteLength(text) > maxBytes ? null : text;
      },
    };
  }

  async choose() {
    return this.offered;
  }

  async saveJson(name, text) {
    this.saved = { name, text };
    return true;
  }
}
