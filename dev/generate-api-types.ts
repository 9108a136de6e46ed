import { readFile, writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '@pos/contract/openapi';
import generateTypes, { astToString } from 'openapi-typescript';

const OUTPUT_URL = new URL('../app/src/api/schema.generated.ts', import.meta.url);

const syntaxTree = await generateTypes(JSON.stringify(buildOpenApiDocument()));
const source = `// Generated from contract/ by \`npm run generate\`.\n\n${astToString(syntaxTree)}`;

if (!process.argv.includes('--check')) {
  await writeFile(OUTPUT_URL, source);
} else if (source !== (await readFile(OUTPUT_URL, 'utf8'))) {
  console.error(`${OUTPUT_URL.pathname} is out of date. Run \`npm run generate\`.`);
  process.exitCode = 1;
}
