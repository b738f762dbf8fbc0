// Writes the files derived from the server's routes. With --check, only verifies that they are current.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

import { extractFieldLimits } from './extractFieldLimits.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const openApiJson = execFileSync('poetry', ['run', 'python', '-m', 'dev.export_openapi'], {
  cwd: path.join(ROOT_DIRECTORY, 'backend'),
  encoding: 'utf8',
  maxBuffer: Infinity,
});
const sourcesByPath = {
  'backend/openapi.json': openApiJson,
  'mobile/src/api/schema.d.ts':
    COMMENT_HEADER + astToString(await generateTypes(openApiJson, { defaultNonNullable: false })),
  'mobile/src/api/fieldLimits.json': JSON.stringify(extractFieldLimits(JSON.parse(openApiJson))),
};

for (const [relativePath, source] of Object.entries(sourcesByPath)) {
  const filepath = path.join(ROOT_DIRECTORY, relativePath);
  const content = await format(source, { ...(await resolveConfig(filepath)), filepath });
  if (!options.check) {
    writeFileSync(filepath, content);
  } else if (!existsSync(filepath) || readFileSync(filepath, 'utf8') !== content) {
    console.error(`${relativePath} is out of date. Run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
}
