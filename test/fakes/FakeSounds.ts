export const anOwnSound = (name) => ({
  id: `own-${name}`,
  name,
  durationMs: 192_000,
  createdAt: "2027-01-01T00:00:00.000Z",
});

/** A picked file. Its URI stands for its content, from which the id is made. */
export const aFile = (name, content = name) => ({
  uri: content,
  name,
  bytes: null,
});

/** The phone's choosers and its folder of copies. Hand it in as `extraParts.sounds`. */
export class FakeSounds {
  /** What the user picks next. */
  picked = null;

  constructor(ownSounds = []) {
    this.copies = new Set(ownSounds.map(({ id }) => id));
  }

  pickFile = async () => this.picked;
  pickTone = async () => this.picked;

  async keep(uri) {
    const { id, durationMs } = anOwnSound(uri);
    this.copies.add(id);
    return { id, durationMs };
  }

  async remove(id) {
    this.copies.delete(id);
  }
}
