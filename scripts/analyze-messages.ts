import { pipeline } from 'node:stream/promises';

import { z } from 'zod';

import { analyzeMessage } from '../src/domain/analysis/analyze-message';
import { createAnalysisInput } from './create-analysis-input';
import { streamJsonLines } from './read-json-lines';
import { runCommand } from './run-command';

const messageSchema = z.object({
  // Spreadsheet exports write a short code as a number.
  sender: z.union([z.string(), z.int().transform(String)], 'expected a string or null').nullish(),
  body: z.string(),
});

async function* analyzeStandardInput(): AsyncGenerator<string> {
  for await (const message of streamJsonLines(process.stdin, 'standard input', messageSchema)) {
    yield `${JSON.stringify(analyzeMessage(createAnalysisInput(message)))}\n`;
  }
}

runCommand(() => pipeline(analyzeStandardInput, process.stdout));
