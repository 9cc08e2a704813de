// Rewrites the OpenAPI document, and the app's types and field limits that derive from it.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const DOCUMENT_PATH = 'server/openapi.json';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'maxItems'];

function extractLimits(property) {
  const variant = property.anyOf?.[0] ?? property;
  return Object.fromEntries(Object.entries(variant).filter(([key]) => LIMIT_KEYWORDS.includes(key)));
}

/** Maps the values of `record`, and drops the results that are empty objects. */
function mapNonEmpty(record, mapValue) {
  const entries = Object.entries(record).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

execFileSync('server/.venv/bin/python', ['-m', 'crewday', 'openapi', DOCUMENT_PATH], { stdio: 'inherit' });
execFileSync(
  'node_modules/.bin/openapi-typescript',
  [DOCUMENT_PATH, '--output', 'src/api/schema.d.ts', '--default-non-nullable=false'],
  { stdio: 'inherit' },
);

const { schemas } = JSON.parse(readFileSync(DOCUMENT_PATH, 'utf8')).components;
const fieldLimits = mapNonEmpty(schemas, (schema) => mapNonEmpty(schema.properties ?? {}, extractLimits));
writeFileSync('src/api/fieldLimits.json', `${JSON.stringify(fieldLimits, null, 2)}\n`);
