import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const MODELS_DIRECTORY = path.join(ROOT_DIRECTORY, 'catalog/models');
export const ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/catalog');
export const SHEETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/models');
