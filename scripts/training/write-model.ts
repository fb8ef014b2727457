import { writeFile } from 'node:fs/promises';
import path from 'node:path';

export async function writeModel(modelPath: string, model: object): Promise<void> {
  const json = `${JSON.stringify(model, null, 2)}\n`;
  await writeFile(modelPath, json);
  console.log(`Wrote ${Buffer.byteLength(json)} bytes to ${path.relative('.', modelPath)}`);
}
