import type { Picture, Sharing } from "#/core/device/Sharing";

async function download({ name, pngBase64 }: Picture): Promise<void> {
  const link = document.createElement("a");
  link.href = `data:image/png;base64,${pngBase64}`;
  link.download = `${name}.png`;
  link.click();
}

/** A desk has no share sheet, so the picture is downloaded. */
export const downloads: Sharing = { share: download, print: download };
