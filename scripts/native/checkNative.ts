import { checkBundles, checkDevBundles } from './checkBundles';
import { checkPrebuild } from './checkPrebuild';
import { checkSources } from './checkSources';
import { reportCheck } from './commands';

const CHECKS: Record<string, () => string | Promise<string>> = {
  sources: checkSources,
  prebuild: checkPrebuild,
  bundles: checkBundles,
  'dev-bundles': checkDevBundles,
};
const DEFAULT_CHECK_NAMES = ['sources', 'prebuild', 'bundles'];

async function runChecks(requestedNames: string[]): Promise<void> {
  const allNames = Object.keys(CHECKS);
  const unknownName = requestedNames.find((name) => !allNames.includes(name));
  if (unknownName !== undefined) {
    console.error(`Unknown check "${unknownName}". Expected any of: ${allNames.join(', ')}.`);
    process.exit(2);
  }
  for (const name of requestedNames.length > 0 ? requestedNames : DEFAULT_CHECK_NAMES) {
    await reportCheck(name, CHECKS[name]);
  }
}

void runChecks(process.argv.slice(2));
