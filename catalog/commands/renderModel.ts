import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { findStage } from '@/services/stages';
import { VIEW_INDEXES } from '@/types/geometry';
import type { Step } from '@/types/records';

import { CORNERS } from '../authoring/types';
import { type CompiledModel, compileModel } from '../compiler/compileModel';
import { createModelSvg, createStepSvg } from '../raster/diagramSvg';
import { renderContactSheet } from './contactSheet';
import { formatStepListing, formatSummary } from './formatReport';
import { listModelFiles, loadModel, type ModelFile } from './modelFiles';
import { SHEETS_DIRECTORY } from './paths';

const VIEW_SIZE_PIXELS = 640;
const STEP_SIZE_PIXELS = 380;
const STEPS_PER_SHEET = 12;

function renderViewSheet({ geometry }: CompiledModel): Buffer {
  const size = { width: VIEW_SIZE_PIXELS, height: VIEW_SIZE_PIXELS };
  const cells = VIEW_INDEXES.map((viewIndex) => ({
    svg: createModelSvg(geometry, { viewIndex, ...size }),
    heading: CORNERS[viewIndex],
    caption: '',
  }));
  return renderContactSheet(cells, { columnCount: 2, pictureSize: VIEW_SIZE_PIXELS });
}

function renderStepSheet({ geometry }: CompiledModel, steps: readonly Step[]): Buffer {
  const size = { width: STEP_SIZE_PIXELS, height: STEP_SIZE_PIXELS };
  const cells = steps.map(({ index: stepIndex, text }) => {
    const viewIndex = geometry.stepViewIndexes[stepIndex - 1];
    const stageName = findStage(geometry.stages, stepIndex)?.name;
    return {
      svg: createStepSvg(geometry, { viewIndex, stepIndex, fadesEarlierPieces: true, ...size }),
      heading: [`Step ${stepIndex}`, stageName, CORNERS[viewIndex]].join(' · '),
      caption: text,
    };
  });
  return renderContactSheet(cells, { columnCount: 4, pictureSize: STEP_SIZE_PIXELS });
}

function writeStepSheets(model: CompiledModel, outputDirectory: string): void {
  const { steps } = model.records;
  for (let offset = 0; offset < steps.length; offset += STEPS_PER_SHEET) {
    const fileName = `steps-${String(offset + 1).padStart(3, '0')}.png`;
    const sheet = renderStepSheet(model, steps.slice(offset, offset + STEPS_PER_SHEET));
    writeFileSync(path.join(outputDirectory, fileName), sheet);
  }
}

function renderModel(modelFile: ModelFile, includesSteps: boolean): CompiledModel {
  const source = loadModel(modelFile);
  const model = compileModel(source);
  console.log(formatSummary(source, model));

  const outputDirectory = path.join(SHEETS_DIRECTORY, model.id);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'steps.txt'), formatStepListing(source, model));
  writeFileSync(path.join(outputDirectory, 'views.png'), renderViewSheet(model));
  if (includesSteps) {
    writeStepSheets(model, outputDirectory);
  }
  console.log(`Wrote ${path.relative(process.cwd(), outputDirectory)}`);
  return model;
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { 'views-only': { type: 'boolean' } },
});
const modelFiles = listModelFiles();
const selectedFile = modelFiles.find(({ id }) => id === positionals[0]);

if (selectedFile) {
  const { violations } = renderModel(selectedFile, !values['views-only']);
  process.exitCode = violations.length > 0 ? 1 : 0;
} else {
  console.error('Usage: npm run render:model -- <id> [--views-only]');
  console.error(`Known ids: ${modelFiles.map(({ id }) => id).join(', ')}`);
  process.exitCode = 1;
}
