import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { COACH_IDS, COACHES, type CoachId } from '../engine/coach/roster';
import { runCommand } from './data/runCommand';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/audio/coaches');
const CREDIT = 'Voice: CMU ARCTIC';

interface SampleVoice {
  /** A CMU ARCTIC speaker. There are three, so pitch and tempo tell the coaches apart. */
  speaker: 'slt' | 'rms' | 'awb';
  pitchCents: number;
  tempo: number;
}

const SAMPLE_VOICES: Record<CoachId, SampleVoice> = {
  hype: { speaker: 'rms', pitchCents: 300, tempo: 1.2 },
  strict: { speaker: 'rms', pitchCents: -200, tempo: 1.05 },
  chill: { speaker: 'slt', pitchCents: -50, tempo: 0.88 },
  roast: { speaker: 'slt', pitchCents: 200, tempo: 1.12 },
  deadpan: { speaker: 'awb', pitchCents: -200, tempo: 0.92 },
  analyst: { speaker: 'slt', pitchCents: -250, tempo: 1.06 },
};

function synthesizeLine(line: string, speaker: SampleVoice['speaker'], outputPath: string): void {
  if (speaker === 'slt') {
    const args = ['-eval', '(voice_cmu_us_slt_arctic_hts)', '-o', outputPath];
    execFileSync('text2wave', args, { input: line });
  } else {
    execFileSync('flite', ['-voice', speaker, '-t', line, '-o', outputPath]);
  }
}

function renderSample(coachId: CoachId, workDirectory: string): void {
  const { speaker, pitchCents, tempo } = SAMPLE_VOICES[coachId];
  const rawPath = path.join(workDirectory, 'raw.wav');
  const shapedPath = path.join(workDirectory, 'shaped.wav');
  const outputPath = path.join(OUTPUT_DIRECTORY, `${coachId}.mp3`);
  const effects = `gain -6 pitch ${pitchCents} tempo -s ${tempo} rate 24k gain -n -2 pad 0.05 0.1`;
  synthesizeLine(COACHES[coachId].sampleLine, speaker, rawPath);
  execFileSync('sox', ['-R', rawPath, shapedPath, ...effects.split(' ')]);
  execFileSync('lame', ['--quiet', '-m', 'm', '-b', '48', '--tc', CREDIT, shapedPath, outputPath]);
  console.log(outputPath);
}

runCommand(() => {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'coach-samples-'));
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  try {
    COACH_IDS.forEach((coachId) => renderSample(coachId, workDirectory));
  } finally {
    rmSync(workDirectory, { recursive: true });
  }
});
