import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import openapiTS, {astToString} from 'openapi-typescript';
import {extractLimits} from './extractLimits';

const documentPath = path.resolve(__dirname, '../server/openapi.json');
const outputDirectories = [
  path.resolve(__dirname, '../src/api/generated'),
  path.resolve(__dirname, '../server/console/src/generated'),
];
const HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

async function generateApi(): Promise<void> {
  const document = JSON.parse(await readFile(documentPath, 'utf8'));
  const limits = extractLimits(document.components.schemas);
  // A request may omit a field that has a default.
  const typeNodes = await openapiTS(document, {defaultNonNullable: false});

  for (const outputDirectory of outputDirectories) {
    await mkdir(outputDirectory, {recursive: true});
    await writeFile(
      path.join(outputDirectory, 'schema.d.ts'),
      HEADER + astToString(typeNodes),
    );
    await writeFile(
      path.join(outputDirectory, 'limits.ts'),
      `${HEADER}export const limits = ${JSON.stringify(limits, null, 2)} as const;\n`,
    );
  }
}

generateApi();
