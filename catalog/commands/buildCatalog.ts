import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { quantizePng } from '../raster/quantizePng';
import { renderPng } from '../raster/renderPng';
import { compilePartAssets } from './partAssets';
import { ASSETS_DIRECTORY } from './paths';

function writeAsset(assetPath: string, content: string | Buffer): void {
  const filePath = path.join(ASSETS_DIRECTORY, assetPath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

async function buildCatalog(): Promise<void> {
  for (const [assetPath, text] of compilePartAssets()) {
    writeAsset(assetPath, text);
  }
  // The model compiler imports the part assets, so it is loaded after they are written.
  const { compileAssets, listOrphanedAssets } = await import('./catalogAssets');
  const assets = compileAssets();
  for (const [assetPath, svg] of assets.imageSvgs) {
    writeAsset(assetPath, await quantizePng(renderPng(svg)));
  }
  for (const [assetPath, text] of assets.textFiles) {
    writeAsset(assetPath, text);
  }
  for (const assetPath of listOrphanedAssets(assets)) {
    rmSync(path.join(ASSETS_DIRECTORY, assetPath));
  }
  console.log(`Wrote ${assets.imageSvgs.size + assets.textFiles.size} files to assets/catalog/.`);
}

void buildCatalog();
