import { compileAssets, listOrphanedAssets, readAsset } from './catalogAssets';

const assets = compileAssets();
const stalePaths = [
  ...[...assets.textFiles.keys()].filter(
    (assetPath) => readAsset(assetPath) !== assets.textFiles.get(assetPath),
  ),
  ...[...assets.imageSvgs.keys()].filter((assetPath) => readAsset(assetPath) === undefined),
  ...listOrphanedAssets(assets),
];

if (stalePaths.length > 0) {
  console.error(
    `assets/catalog/ is stale. Run \`npm run build:catalog\`.\n${stalePaths.join('\n')}`,
  );
  process.exitCode = 1;
} else {
  console.log('assets/catalog/ is up to date.');
}
