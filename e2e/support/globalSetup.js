import {
  buildConsole,
  buildPreview,
} from '../../dev/preview/vite/servePreview.js';

export default async function buildPages() {
  await Promise.all([buildConsole(), buildPreview()]);
}
