import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { seedContent } from '../dev/seedContent.ts';
import { DEVICE_ID } from '../src/feedback/testing/createSubmission.ts';
import { insertLots } from '../src/lots/testing/insertLots.ts';
import { createTestApp } from './createTestApp.ts';

interface Schema {
  $ref?: string;
  type?: string;
  format?: string;
  enum?: unknown[];
  example?: string;
  minimum?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
}

interface Operation {
  parameters?: { name: string; in: string; required: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema } | undefined> };
}

const RUN_COUNT_PER_ROUTE = 20;

/** The sample content has a post and an opening with this id, and the test adds a lot. */
const RECORD_ID = 'sample-1';

const document = JSON.parse(readFileSync('openapi.json', 'utf8'));

const invalidValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '\0',
    '%',
    2 ** 31,
    -1,
    1e21,
    '0000-01-01',
    '9999-12-31T23:59:59-23:59',
    '[0,1e9]',
    '{"q":"\\u0000"}',
  ),
);

const FORMAT_EXAMPLES: Record<string, string> = {
  uuid: DEVICE_ID,
  date: '2027-01-14',
  'date-time': '2027-01-14T07:00:00-05:00',
  email: 'rider@example.com',
};

/** Values that pass a check beyond the schema, so that a request reaches the write behind it. */
const EXAMPLES_BY_NAME: Record<string, unknown[] | undefined> = {
  pathId: [RECORD_ID, RECORD_ID, '2027-01-13', DEVICE_ID],
  contentId: [RECORD_ID, '2027-01-13'],
  version: [1, 2, 3],
  sequence: [1, 2],
  link: ['https://example.org'],
  website: ['https://example.org'],
  phone: ['540-555-0142'],
  range: ['[0,24]'],
  filter: ['{"q":"%a"}'],
};

/** Mostly valid values, so that a request with one invalid part reaches its handler. */
function createArbitrary(schema: Schema, name = ''): fc.Arbitrary<unknown> {
  if (schema.$ref) {
    return createArbitrary(document.components.schemas[schema.$ref.split('/').at(-1)!]);
  }
  const examples = EXAMPLES_BY_NAME[name];
  const validValue = examples ? fc.constantFrom(...examples) : createValidArbitrary(schema);
  return fc.oneof({ arbitrary: validValue, weight: 9 }, invalidValue);
}

function createValidArbitrary(schema: Schema): fc.Arbitrary<unknown> {
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  switch (schema.type) {
    case 'object': {
      const entries = Object.entries(schema.properties ?? {});
      return fc.record(
        Object.fromEntries(entries.map(([name, value]) => [name, createArbitrary(value, name)])),
      );
    }
    case 'array':
      return fc.array(createArbitrary(schema.items ?? {}), { maxLength: 3 });
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return fc.integer({ min: 1, max: 20 });
    default: {
      const example = schema.example ?? FORMAT_EXAMPLES[schema.format ?? ''];
      return example ? fc.constant(example) : fc.string({ minLength: 12, maxLength: 30 });
    }
  }
}

function createRequestArbitrary(pathTemplate: string, operation: Operation) {
  const { parameters = [], requestBody } = operation;
  const bodySchema = requestBody?.content['application/json']?.schema;
  // A held long poll would take the test's time and show nothing.
  const sentParameters = parameters.filter(({ name }) => name !== 'timeoutSeconds');
  const values = sentParameters.map(({ name, required, schema }) => {
    const value = createArbitrary(schema, name === 'id' ? 'pathId' : name);
    return required ? value : fc.option(value, { nil: undefined, freq: 2 });
  });
  const body = bodySchema ? createArbitrary(bodySchema) : fc.constant(undefined);

  return fc.tuple(body, ...values).map(([bodyValue, ...parameterValues]) => {
    const query = new URLSearchParams();
    let path = pathTemplate;
    sentParameters.forEach((parameter, index) => {
      const value = parameterValues[index];
      const text = typeof value === 'string' ? value : JSON.stringify(value);
      if (parameter.in === 'path') {
        path = path.replace(`{${parameter.name}}`, encodeURIComponent(text));
      } else if (value !== undefined) {
        query.set(parameter.name, text);
      }
    });
    return { url: `${path}?${query}`, body: bodyValue };
  });
}

const paths: Record<string, Record<string, Operation>> = document.paths;

test.each(['get', 'post', 'put', 'delete'])(
  'no %s request to a documented route gives a 5xx response',
  async (method) => {
    const { dependencies, signIn } = await createTestApp();
    await seedContent(dependencies);
    await insertLots(dependencies, { id: RECORD_ID });
    const staff = await signIn('administrator');
    const requests = Object.entries(paths)
      .filter(([, operations]) => method in operations)
      .map(([path, operations]) => createRequestArbitrary(path, operations[method]));

    await fc.assert(
      fc.asyncProperty(fc.oneof(...requests), async ({ url, body }) => {
        const response = await staff.send(method.toUpperCase(), url, body, {
          'X-Device-Id': DEVICE_ID,
        });
        expect(response.status).toBeLessThan(500);
      }),
      { seed: 1, numRuns: RUN_COUNT_PER_ROUTE * requests.length, endOnFailure: true },
    );
  },
);
