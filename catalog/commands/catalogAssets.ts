import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { BundledCatalog } from '@/types/workshop';

import { compileCatalog } from '../compiler/compileCatalog';
import { compileModel } from '../compiler/compileModel';
import { formatAssetIndex } from '../compiler/formatAssetIndex';
import { compileIllustrations } from '../illustrations/compileIllustrations';
import { createThumbnailSvg } from '../raster/thumbnailSvg';
import { formatJson } from './formatJson';
import { listModelFiles, loadModel } from './modelFiles';
import { compilePartAssets } from './partAssets';
import { ASSETS_DIRECTORY } from './paths';

/** Both maps are keyed by the path within assets/catalog/. */
interface CatalogAssets {
  textFiles: ReadonlyMap<string, string>;
  imageSvgs: ReadonlyMap<string, string>;
}

export function readAsset(assetPath: string): string | undefined {
  const filePath = path.join(ASSETS_DIRECTORY, assetPath);
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : undefined;
}

function readShippedIds(): string[] {
  const text = readAsset('catalog.json');
  return text ? (JSON.parse(text) as BundledCatalog).blueprints.map(({ id }) => id) : [];
}

/** A rasterizer's bytes may differ between CPUs, so staleness is judged by the SVG's hash. */
function hashImages(imageSvgs: ReadonlyMap<string, string>): Record<string, string> {
  return Object.fromEntries(
    [...imageSvgs].map(([assetPath, svg]) => [
      assetPath,
      createHash('sha256').update(svg).digest('hex'),
    ]),
  );
}

export function compileAssets(): CatalogAssets {
  const models = listModelFiles().map(loadModel).map(compileModel);
  const catalog = compileCatalog(models, readShippedIds());
  const stagesById = Object.fromEntries(models.map(({ id, geometry }) => [id, geometry.stages]));
  const thumbnailSvgs = new Map(
    models.map(({ id, geometry }) => [`thumbnails/${id}.png`, createThumbnailSvg(geometry)]),
  );
  const imageSvgs = new Map([...thumbnailSvgs, ...compileIllustrations()]);
  const textFiles = new Map<string, string>([
    ...models.map(({ id, geometry }) => [`geometry/${id}.json`, formatJson(geometry)] as const),
    ['catalog.json', formatJson(catalog)],
    ['stages.json', formatJson(stagesById)],
    ...compilePartAssets(),
    ['image-hashes.json', formatJson(hashImages(imageSvgs))],
    ['index.ts', formatAssetIndex(models.map(({ id }) => id))],
  ]);
  return { textFiles, imageSvgs };
}

/** The files in assets/catalog/ that the sources no longer produce. */
export function listOrphanedAssets({ textFiles, imageSvgs }: CatalogAssets): string[] {
  return readdirSync(ASSETS_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((entry) => entry.replaceAll(path.sep, '/'))
    .filter((entry) => path.extname(entry) && !textFiles.has(entry) && !imageSvgs.has(entry));
}
