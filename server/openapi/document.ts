import { join } from 'node:path';
import type { z } from 'zod/v3';
import { ignoreOverride, zodToJsonSchema } from 'zod-to-json-schema';
import { DEVICE_TIME_HEADER, failure, setAsideEntry } from '@storelog/domain/wire/answers';
import { API } from '@storelog/domain/wire/api';
import type { Access, RouteDefinition } from '@storelog/domain/wire/routes/definition';
import { grant } from '@storelog/domain/wire/auth';
import { listedEntry, logItem } from '@storelog/domain/wire/log';
import { cleaningRecord, tempCheck } from '@storelog/domain/wire/recordAnswers';
import { cleaningTask, store, storeSummary, unit } from '@storelog/domain/wire/setupAnswers';
import { receivedAt } from '@storelog/domain/wire/values';
import { visitDetail, visitPublic } from '@storelog/domain/wire/visitAnswers';
import { version } from '../../package.json';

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

const NAMED_ANSWERS = {
  Store: store,
  StoreSummary: storeSummary,
  Unit: unit,
  CleaningTask: cleaningTask,
  TempCheck: tempCheck,
  CleaningRecord: cleaningRecord,
  VisitPublic: visitPublic,
  VisitDetail: visitDetail,
  SetAsideEntry: setAsideEntry,
  Entry: listedEntry,
  LogItem: logItem,
  Grant: grant,
  Failure: failure,
};

/** Named answers inside `rule` become references, except the one that is being defined. */
function jsonSchemaOf(rule: z.ZodTypeAny, defining?: string): JsonSchema {
  const { $schema, ...schema } = zodToJsonSchema(rule, {
    $refStrategy: 'none',
    removeAdditionalStrategy: 'strict',
    // The library writes draft 7, whose tuples OpenAPI 3.1 spells differently.
    postProcess(made) {
      if (!made || !('items' in made) || !Array.isArray(made.items)) return made;
      const { items, ...rest } = made;
      return { ...rest, prefixItems: items };
    },
    override(definition) {
      // The server never answers with a null here.
      if (definition === receivedAt._def) return { type: 'integer', description: receivedAt.description };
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

function successOf({ answer, file, status = 204 }: RouteDefinition): object {
  if (answer) return { 200: { description: 'The answer', ...jsonContent(answer) } };
  if (file) return { 200: { description: 'The file', content: { [file]: { schema: { type: 'string' } } } } };
  return { [status]: { description: 'Done' } };
}

function operationOf(route: RouteDefinition): object {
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

/** The OpenAPI document, made from the definitions that the server runs by. */
export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries(API)) {
    const [method, url] = name.split(' ');
    (paths[url.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = operationOf(route);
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
      responses: { Failure: { description: 'A refusal or a fault', ...jsonContent(failure) } },
      schemas: Object.fromEntries(
        Object.entries(NAMED_ANSWERS).map(([name, rule]) => [name, jsonSchemaOf(rule, name)]),
      ),
    },
  };
}
