import { buildBrandImages } from './brand/buildBrandImages';
import { buildLightRays } from './brand/buildLightRays';
import { buildCatalog } from './content/buildCatalog';
import { buildIllustrations } from './illustrations/buildIllustrations';
import { buildRangeMaps } from './ranges/buildRangeMaps';

const STEPS: Record<string, () => unknown> = {
  catalog: buildCatalog,
  illustrations: buildIllustrations,
  ranges: buildRangeMaps,
  brand: () => Promise.all([buildBrandImages(), buildLightRays()]),
};

/** Runs the steps in `stepNames`, or all of them when it is empty. */
async function buildContent(stepNames: string[]): Promise<void> {
  for (const stepName of stepNames.length > 0 ? stepNames : Object.keys(STEPS)) {
    const runStep = STEPS[stepName];
    if (!runStep) {
      throw new Error(
        `Unknown step "${stepName}"; expected one of ${Object.keys(STEPS).join(', ')}`,
      );
    }
    await runStep();
    console.log(`Built ${stepName}`);
  }
}

buildContent(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
