import type { Files } from "#/core/device/Files";
import type { Picture, Sharing } from "#/core/device/Sharing";

function textOf(file: File): Promise<string> {
  const reader = new FileReader();
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });
}

/** The browser's own chooser. Gives nothing if the user backs out. */
export function chooseFile(accept = ""): Promise<File | undefined> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", accept });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

function download(name: string, url: string): void {
  const link = document.createElement("a");
  link.href = url;
  link.download = name;
  link.click();
}

export const browserFiles: Files = {
  async choose() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      bytes: file.size,
      readText: async (maxBytes) =>
        file.size > maxBytes ? null : textOf(file),
    };
  },
  async saveJson(name, text) {
    const url = URL.createObjectURL(
      new Blob([text], { type: "application/json" }),
    );
    download(name, url);
    URL.revokeObjectURL(url);
    return true;
  },
};

async function downloadPicture({ name, pngBase64 }: Picture): Promise<void> {
  download(`${name}.png`, `data:image/png;base64,${pngBase64}`);
}

/** A download stands in for both the share sheet and the printer. */
export const downloads: Sharing = {
  share: downloadPicture,
  print: downloadPicture,
};
