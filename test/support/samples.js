import { readFileSync } from 'node:fs';
import path from 'node:path';

// Real public files, kept outside the project. Without them their checks are skipped.
const SAMPLES_DIR = process.env.SAMPLES_DIR;

// Jest runs the body of a skipped block too, so read samples inside its tests.
export const describeWithSamples = SAMPLES_DIR ? describe : describe.skip;

const samplePath = (...parts) => path.join(SAMPLES_DIR, ...parts);

export const readSample = (...parts) => readFileSync(samplePath(...parts));
