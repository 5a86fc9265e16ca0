import { z } from 'zod';

import { groupBy } from '@/utils/collections';

/** The JSON Schema keywords that a guard checks. It is strict, so that none is silently ignored. */
const constraintsSchema = z.strictObject({
  $schema: z.string().optional(),
  type: z.enum(['object', 'array', 'string', 'integer', 'boolean']),
  enum: z.array(z.string()).optional(),
  minimum: z.number().optional(),
  maximum: z.number().optional(),
  /** A guard counts UTF-16 code units, so it would accept too short a string at a higher minimum. */
  minLength: z.literal(1).optional(),
  maxLength: z.number().optional(),
  /** zod gives this format's rule as `pattern`. */
  format: z.literal('date-time').optional(),
  pattern: z.string().optional(),
  required: z.array(z.string()).optional(),
  get properties() {
    return z.record(z.string(), constraintsSchema).optional();
  },
  get items() {
    return constraintsSchema.optional();
  },
});

type Constraints = z.infer<typeof constraintsSchema>;

/** The module declares each pattern once, because every evaluation of a literal makes a RegExp. */
function formatPatternTest(pattern: string, value: string, patterns: Set<string>): string {
  patterns.add(pattern);
  const patternIndex = [...patterns].indexOf(pattern);
  return `PATTERN_${patternIndex}.test(${value})`;
}

/** The conditions under which the expression `value` meets `constraints`. Adds to `patterns`. */
function listConditions(constraints: Constraints, value: string, patterns: Set<string>): string[] {
  const { minimum, maximum, minLength, maxLength, pattern, items } = constraints;
  const typeConditions = {
    object: `isObject(${value})`,
    array: `Array.isArray(${value})`,
    string: `typeof ${value} === 'string'`,
    integer: `typeof ${value} === 'number' && Number.isInteger(${value})`,
    boolean: `typeof ${value} === 'boolean'`,
  };
  const optionConditions = constraints.enum?.map((option) => `${value} === '${option}'`);
  return [
    typeConditions[constraints.type],
    optionConditions && `(${optionConditions.join(' || ')})`,
    minimum !== undefined && `${value} >= ${minimum}`,
    maximum !== undefined && `${value} <= ${maximum}`,
    minLength !== undefined && `${value}.length >= ${minLength}`,
    maxLength !== undefined && `${value}.length <= ${maxLength}`,
    pattern !== undefined && formatPatternTest(pattern, value, patterns),
    items && `${value}.every((item) => ${listConditions(items, 'item', patterns).join(' && ')})`,
    ...listPropertyConditions(constraints, value, patterns),
  ].filter((condition) => typeof condition === 'string');
}

function listPropertyConditions(
  { properties = {}, required = [] }: Constraints,
  object: string,
  patterns: Set<string>,
): string[] {
  return Object.entries(properties).map(([name, constraints]) => {
    const value = `${object}.${name}`;
    const condition = listConditions(constraints, value, patterns).join(' && ');
    return required.includes(name) ? condition : `(${value} === undefined || (${condition}))`;
  });
}

function getConstraints(name: string, schema: z.ZodType): Constraints {
  const jsonSchema = z.toJSONSchema(schema, {
    io: 'input',
    override: ({ zodSchema }) => {
      if (zodSchema._zod.def.checks?.some((check) => check._zod.def.check === 'custom')) {
        throw new Error(`Schema "${name}" has a refinement, which a guard cannot check.`);
      }
    },
  });
  return constraintsSchema.parse(jsonSchema);
}

function formatGuard(guardName: string, constraints: Constraints, patterns: Set<string>): string {
  return `function ${guardName}(record: unknown): boolean {
  return (
    ${listConditions(constraints, 'record', patterns).join(' &&\n    ')}
  );
}`;
}

/** The source of a module that exports a predicate for each of `schemas`. */
export function formatGuardModule(schemas: Record<string, z.ZodType>): string {
  const patterns = new Set<string>();
  const guards: string[] = [];
  const entries: string[] = [];
  for (const [schema, names] of groupBy(Object.keys(schemas), (name) => schemas[name])) {
    const [firstName] = names;
    const guardName = `is${firstName[0].toUpperCase()}${firstName.slice(1)}Record`;
    guards.push(formatGuard(guardName, getConstraints(firstName, schema), patterns));
    entries.push(...names.map((name) => `  ${name}: ${guardName},`));
  }
  const patternDeclarations = [...patterns].map(
    (pattern, index) => `const PATTERN_${index} = /${pattern}/;`,
  );
  return `// Generated from RECORD_SCHEMAS by \`npm run build:guards\`. Do not edit.
${patternDeclarations.join('\n')}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

${guards.join('\n\n')}

export const RECORD_GUARDS = {
${entries.join('\n')}
};
`;
}
