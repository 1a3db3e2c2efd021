import { parseCheckArguments } from './arguments';
import { checkImport } from './checkImport';
import { formatReport } from './report';

async function printReport(): Promise<void> {
  console.log(formatReport(await checkImport(parseCheckArguments(process.argv.slice(2)))));
}

printReport().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
