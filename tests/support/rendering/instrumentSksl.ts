/**
 * For each built-in function: its parameter lists, where T is any vector size, and what must be
 * positive for a defined result. The clamping functions are here because they would hide a NaN.
 */
const CHECKED_FUNCTIONS: Record<string, { signatures: string[]; positiveValue?: string }> = {
  sqrt: { signatures: ['T'], positiveValue: 'a + 1e-30' },
  inversesqrt: { signatures: ['T'], positiveValue: 'a' },
  log: { signatures: ['T'], positiveValue: 'a' },
  log2: { signatures: ['T'], positiveValue: 'a' },
  pow: { signatures: ['T T'], positiveValue: 'a' },
  asin: { signatures: ['T'], positiveValue: '1.0000001 - abs(a)' },
  acos: { signatures: ['T'], positiveValue: '1.0000001 - abs(a)' },
  atan: { signatures: ['T T'], positiveValue: 'abs(a) + abs(b)' },
  normalize: { signatures: ['T'], positiveValue: 'length(a)' },
  smoothstep: { signatures: ['T T T', 'float float T'], positiveValue: 'b - a' },
  saturate: { signatures: ['T'] },
  clamp: { signatures: ['T T T', 'T float float'] },
  min: { signatures: ['T T', 'T float'] },
  max: { signatures: ['T T', 'T float'] },
  step: { signatures: ['T T', 'float T'] },
};

// Every comparison with NaN is false, so NaN sets the flag too.
function checkFinite(scalar: string): string {
  return `isUndefined = abs(${scalar}) < 1e30 ? isUndefined : 1.0;`;
}

function createOverloads(name: string, type: string): string[] {
  const { signatures, positiveValue } = CHECKED_FUNCTIONS[name];
  return [...new Set(signatures.map((signature) => signature.replaceAll('T', type)))].map(
    (signature) => {
      const parameterTypes = signature.split(' ');
      const names = ['a', 'b', 'c'].slice(0, parameterTypes.length);
      const parameters = parameterTypes.map(
        (parameterType, index) => `${parameterType} ${names[index]}`,
      );
      return `${type} checked_${name}(${parameters.join()}) {
      ${checkFinite(`dot(${names.join(' + ')}, ${type}(1))`)}
      ${positiveValue ? `isUndefined += length(step(${positiveValue}, 0.0 * (${positiveValue})));` : ''}
      return ${name}(${names.join()});
    }`;
    },
  );
}

/** Rewrites a program so that it draws 1 where its arithmetic is undefined, and 0 elsewhere. */
export function instrumentSksl(sksl: string): string {
  const names = Object.keys(CHECKED_FUNCTIONS);
  const overloads = names.flatMap((name) =>
    ['float', 'float2', 'float3', 'float4'].flatMap((type) => createOverloads(name, type)),
  );
  const body = sksl
    .replace(new RegExp(`\\b(${names.join('|')})\\(`, 'g'), 'checked_$1(')
    .replace('float4 main(', 'float4 runMain(');
  return `
    float isUndefined = 0.0;
    ${overloads.join('\n')}
    ${body}
    float4 main(float2 position) {
      float4 result = runMain(position);
      ${checkFinite('dot(result, float4(1))')}
      return float4(min(isUndefined, 1.0));
    }`;
}
