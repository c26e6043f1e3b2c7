import { parseArgs } from 'node:util';

import { createContactSheet, type SheetCell } from './contactSheet';
import { listDrawingIds, loadDrawing } from './loadDrawings';
import { IMAGE_SIZE } from './raster';
import { renderParts } from './renderParts';

const USAGE = `Usage: tsx scripts/illustrations/previewIllustrations.ts <output.png> [<id> | <id>:second]...
  --grid              overlay canvas coordinates
  --columns <count>   number of columns (default: 1)
  --width <pixels>    width of the whole sheet (default: ${IMAGE_SIZE.width})
  --background <hex>  background colour
  --unlabelled        label the pictures with numbers instead of ids
Without ids, every species is rendered.`;

function renderView(viewName: string): Promise<Buffer> {
  const id = viewName.replace(/:second$/, '');
  const drawing = loadDrawing(id);
  const view = id === viewName ? drawing : drawing.secondView;
  if (!view) throw new Error(`Drawing "${id}" has no secondView`);
  return renderParts(view.parts);
}

async function previewIllustrations(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      grid: { type: 'boolean' },
      columns: { type: 'string', default: '1' },
      width: { type: 'string', default: `${IMAGE_SIZE.width}` },
      background: { type: 'string' },
      unlabelled: { type: 'boolean' },
    },
  });
  const [outputPath, ...viewNames] = positionals;
  if (!outputPath) throw new Error(USAGE);

  const cells: SheetCell[] = [];
  for (const viewName of viewNames.length > 0 ? viewNames : listDrawingIds()) {
    const label = options.unlabelled ? `${cells.length + 1}` : viewName;
    cells.push({ label, pixels: await renderView(viewName) });
  }
  const columnCount = Number(options.columns);
  const sheet = await createContactSheet(cells, {
    columnCount,
    cellWidth: 2 * Math.floor(Number(options.width) / columnCount / 2),
    background: options.background,
    hasGrid: options.grid,
  });
  await sheet.toFile(outputPath);
}

previewIllustrations().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
