import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { validatorCompiler as validatorOf } from 'fastify-type-provider-zod';
import { z } from 'zod';

// Zod turns a schema into plain code, which checks several times as fast. Each route's is made on
// first use, so that the server starts no later.

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> = route => {
  let validate: ReturnType<typeof validatorOf> | undefined;
  return data => (validate ??= validatorOf({ ...route, schema: z.compile(route.schema) }))(data);
};

export const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiled: z.ZodType | undefined;
  return data => JSON.stringify((compiled ??= z.compile(schema)).parse(data));
};
