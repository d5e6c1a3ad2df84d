import sharp from 'sharp';

/** Writes the images at `inputPaths` side by side to `outputPath`. */
export async function writeContactSheet(inputPaths: string[], outputPath: string): Promise<void> {
  await sharp(inputPaths, { join: { across: inputPaths.length, shim: 16, background: '#8B918F' } }).toFile(
    outputPath,
  );
}
