import {
  createPositionFormSchema,
  detailsFormSchema,
  partFormSchema,
  stepFormSchema,
} from '../formSchemas';

const { title, estMinutes } = detailsFormSchema.shape;
const { name, code, colorHex, quantity } = partFormSchema.shape;
const { text } = stepFormSchema.shape;

function getError(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}

describe.each([
  ['title', title, 80],
  ['part name', name, 80],
  ['part code', code, 40],
  ['step text', text, 500],
])('%s', (_fieldName, schema, maxLength) => {
  it(`accepts ${maxLength} code points`, () => {
    expect(getError(schema, '🧱'.repeat(maxLength))).toBeUndefined();
  });

  it(`rejects ${maxLength + 1} code points`, () => {
    expect(getError(schema, 'a'.repeat(maxLength + 1))).toContain(`up to ${maxLength} characters`);
  });

  it('is trimmed before it is measured', () => {
    const longestText = 'a'.repeat(maxLength);
    expect(schema.parse(`  ${longestText}\n`)).toBe(longestText);
  });

  it('accepts one character', () => {
    expect(schema.parse('a')).toBe('a');
  });
});

it.each([
  ['title', title, 'Enter a title.'],
  ['part name', name, 'Choose a part or type its name.'],
  ['step text', text, 'Enter an instruction.'],
])('rejects a %s of only whitespace', (_fieldName, schema, expectedMessage) => {
  expect(getError(schema, ' \n ')).toBe(expectedMessage);
});

it('treats a blank part code as no code', () => {
  expect(code.parse('  ')).toBeUndefined();
});

describe.each([
  ['estimated minutes', estMinutes, 6000],
  ['quantity', quantity, 999],
])('%s', (_fieldName, schema, maximum) => {
  it.each([1, maximum])('accepts %i', (value) => {
    expect(schema.parse(` ${value} `)).toBe(value);
  });

  it.each(['0', `${maximum + 1}`, '', '-1', '1.5', '1,5', '1e2', '0x10', 'ten'])(
    'rejects "%s"',
    (input) => {
      expect(getError(schema, input)).toContain(`a whole number from 1 to ${maximum}`);
    },
  );
});

describe('color', () => {
  it.each(['ff8800', '#Ff8800', ' #FF8800 '])('stores "%s" as #FF8800', (input) => {
    expect(colorHex.parse(input)).toBe('#FF8800');
  });

  it.each(['', '#F80', '#FF880', '#FF88000', '##FF8800', '#GG8800', 'orange'])(
    'rejects "%s"',
    (input) => {
      expect(getError(colorHex, input)).toBe('Enter six hex digits, like #FF8800.');
    },
  );
});

describe('position', () => {
  const schema = createPositionFormSchema(40);

  it('accepts the last step', () => {
    expect(schema.parse({ position: '40' })).toEqual({ position: 40 });
  });

  it('rejects a position past the last step', () => {
    expect(getError(schema, { position: '41' })).toContain('from 1 to 40');
  });
});
