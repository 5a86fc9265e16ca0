import { pressButton, typeText } from './renderApp';

/** From the Catalog: searches for `title` and opens its Blueprint Detail. */
export async function openBlueprint(title: string) {
  const escapedTitle = title.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
  await typeText('Search models', title);
  await pressButton(new RegExp(`^${escapedTitle},`));
}
