import { join } from 'node:path';
import type { z } from 'zod/v3';
import { ignoreOverride, zodToJsonSchema } from 'zod-to-json-schema';
import { DEVICE_TIME_HEADER } from '@storelog/domain/wire/answers';
import { version } from '../../package.json';
import type { Access, Route } from '../http/route';
import { JSON_ANSWERS, NAMED_ANSWERS } from './answers';

export const OPENAPI_FILE = join(__dirname, '../../docs/openapi.json');

interface JsonSchema {
  properties?: Record<string, object>;
  required?: string[];
}

const CALLERS: Record<Access, string> = {
  anyone: 'Needs no token.',
  signed_in: 'For a store or an admin.',
  store: 'For a store only.',
  admin: 'For an admin only.',
};

/** Named answers inside `rule` become references, except the one that is being defined. */
function jsonSchemaOf(rule: z.ZodTypeAny, defining?: string): JsonSchema {
  const { $schema, ...schema } = zodToJsonSchema(rule, {
    $refStrategy: 'none',
    removeAdditionalStrategy: 'strict',
    override(definition) {
      const [name] = Object.entries(NAMED_ANSWERS).find(([, named]) => named._def === definition) ?? [];
      return name && name !== defining ? { $ref: `#/components/schemas/${name}` } : ignoreOverride;
    },
  });
  return schema as JsonSchema;
}

function jsonContent(rule: z.ZodTypeAny): object {
  return { content: { 'application/json': { schema: jsonSchemaOf(rule) } } };
}

function parametersIn(place: 'path' | 'query', rule: z.ZodTypeAny | undefined): object[] {
  const { properties = {}, required = [] } = rule ? jsonSchemaOf(rule) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function successOf({ method, url, status }: Route): object {
  if (status) return { [status]: { description: 'Done' } };
  if (url.endsWith('.csv'))
    return { 200: { description: 'The file', content: { 'text/csv': { schema: { type: 'string' } } } } };
  return { 200: { description: 'The answer', ...jsonContent(JSON_ANSWERS[`${method} ${url}`]) } };
}

function operationOf(route: Route): object {
  return {
    summary: route.summary,
    description: CALLERS[route.access],
    security: route.access === 'anyone' ? [] : [{ token: [] }],
    parameters: [
      ...parametersIn('path', route.params),
      ...parametersIn('query', route.query),
      ...(route.access === 'store' ? [{ $ref: '#/components/parameters/DeviceTime' }] : []),
    ],
    ...(route.body && { requestBody: { required: true, ...jsonContent(route.body) } }),
    responses: { ...successOf(route), default: { $ref: '#/components/responses/Failure' } },
  };
}

/** The OpenAPI document, made from the routes that the server runs and the rules that it checks input by. */
export function openApiDocument(routes: Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    (paths[route.url.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Storelog', version },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      parameters: {
        DeviceTime: {
          name: DEVICE_TIME_HEADER,
          in: 'header',
          description: "The tablet's clock at sending, in UTC milliseconds",
          schema: { type: 'integer' },
        },
      },
      responses: { Failure: { description: 'A refusal or a fault', ...jsonContent(NAMED_ANSWERS.Failure) } },
      schemas: Object.fromEntries(
        Object.entries(NAMED_ANSWERS).map(([name, rule]) => [name, jsonSchemaOf(rule, name)]),
      ),
    },
  };
}
